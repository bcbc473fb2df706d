import { memo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import IconButton from '~/components/IconButton';
import TextPromptDialog from '~/components/TextPromptDialog';
import { normalizeLinkUrl } from '~/global/compose/editorHtml';
import { AppError } from '~/global/errors';
import { makeStyles, radii, spacing } from '~/global/theme';

const FORMAT_ICONS = {
    bold: 'format-bold',
    italic: 'format-italic',
    underline: 'format-underline',
    unorderedList: 'format-list-bulleted',
    orderedList: 'format-list-numbered',
    blockQuote: 'format-quote-close',
    link: 'link-variant',
};

function FormatToolbar({ bodyRef, activeFormats }) {
    const { t } = useTranslation('compose');
    const styles = useStyles();
    // The dialog takes the focus, so the selection is read before it opens.
    const [linkSelection, setLinkSelection] = useState(null);

    function applyFormat(format) {
        if (format === 'link') {
            setLinkSelection(bodyRef.current.getSelection());
        } else {
            bodyRef.current.toggleFormat(format);
        }
    }

    function insertLink(text) {
        const url = normalizeLinkUrl(text);
        if (!url) {
            throw new AppError('invalid_link', 'text is neither a web address nor a mail address');
        }
        bodyRef.current.setLink({ ...linkSelection, text: linkSelection.text || text }, url);
        bodyRef.current.focus();
    }

    return (
        <>
            <View role="toolbar" style={styles.toolbar}>
                {Object.entries(FORMAT_ICONS).map(([format, icon]) => {
                    const isActive = activeFormats.includes(format);
                    return (
                        <IconButton
                            key={format}
                            icon={icon}
                            label={t(`formats.${format}`)}
                            aria-selected={isActive}
                            variant={isActive ? 'tonal' : 'plain'}
                            color={isActive ? 'primary' : 'onSurfaceVariant'}
                            onPress={() => applyFormat(format)}
                            style={styles.button}
                        />
                    );
                })}
            </View>
            <TextPromptDialog
                isVisible={linkSelection !== null}
                onClose={() => setLinkSelection(null)}
                title={t('linkDialog.title')}
                label={t('linkDialog.label')}
                submitLabel={t('actions.add')}
                area="compose"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmit={insertLink}
            />
        </>
    );
}

export default memo(FormatToolbar);

const useStyles = makeStyles(({ colors }) => ({
    toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs, backgroundColor: colors.surface },
    button: { flexShrink: 1, borderRadius: radii.field },
}));
