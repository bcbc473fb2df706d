import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import IconButton from '~/components/IconButton';
import MailBody from '~/components/message/MailBody';
import Text from '~/components/Text';
import { makeStyles, spacing } from '~/global/theme';
import { useSnackbar } from '~/hooks/useSnackbar';

/** Quoted mail is shown by the sandboxed viewer, because the editor would download its remote images. */
function QuotePreview({ editor, quote, alias }) {
    const { t } = useTranslation('compose');
    const styles = useStyles();
    const showSnackbar = useSnackbar();

    function removeQuote() {
        editor.setFields({ quote: null });
        showSnackbar({ message: t('quote.removed'), onUndo: () => editor.setFields({ quote }) });
    }

    return (
        <View style={styles.quote}>
            <View style={styles.heading}>
                <Text variant="secondary" weight="semibold" color="onSurfaceVariant">
                    {t('quote.title')}
                </Text>
                <IconButton
                    icon="close"
                    size={20}
                    color="onSurfaceVariant"
                    label={t('quote.remove')}
                    onPress={removeQuote}
                />
            </View>
            <MailBody content={quote} alias={alias} />
        </View>
    );
}

export default memo(QuotePreview);

const useStyles = makeStyles(({ colors }) => ({
    quote: { marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingRight: spacing.xs },
}));
