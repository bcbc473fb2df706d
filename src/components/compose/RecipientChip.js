import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetPersonQuery } from '~/store/queries/contacts';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const STATUS_ICONS = {
    internal: { name: 'lock', color: 'primary' },
    external: { name: 'lock-open-variant-outline', color: 'warning' },
    unknown: { name: 'account-question-outline', color: 'error' },
    invalid: { name: 'alert-circle-outline', color: 'error' },
};

function RecipientChip({ recipient, status, onEdit, onRemove }) {
    const { t } = useTranslation('compose');
    const styles = useStyles();
    const sheet = useDisclosure();
    const copyText = useCopyText();
    const { currentData: person } = useGetPersonQuery(recipient.address);
    const title = person?.name || recipient.name || recipient.address;
    const hasError = STATUS_ICONS[status].color === 'error';

    return (
        <>
            <Touchable
                label={`${title}, ${t(`recipientStatus.${status}`)}`}
                hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
                onPress={status === 'invalid' ? () => onEdit(recipient) : sheet.open}
                style={[styles.chip, hasError && styles.errorChip]}
            >
                <Icon size={16} {...STATUS_ICONS[status]} />
                <Text
                    variant="secondary"
                    weight="medium"
                    color={hasError ? 'error' : 'onSurface'}
                    numberOfLines={1}
                    style={styles.title}
                >
                    {title}
                </Text>
            </Touchable>
            <ActionSheet
                isVisible={sheet.isVisible}
                onClose={sheet.close}
                title={recipient.address}
                description={t(`recipientStatus.${status}`)}
                actions={[
                    { icon: 'pencil-outline', label: t('actions.edit'), onPress: () => onEdit(recipient) },
                    { icon: 'content-copy', label: t('copyAddress'), onPress: () => copyText(recipient.address) },
                    { icon: 'close', label: t('actions.remove'), isDestructive: true, onPress: () => onRemove(recipient) },
                ]}
            />
        </>
    );
}

export default memo(RecipientChip);

const useStyles = makeStyles(({ colors }) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        // Leaves room for the empty input, which would otherwise wrap to a blank line.
        maxWidth: '92%',
        minHeight: CHIP_HEIGHT,
        marginVertical: VERTICAL_HIT_SLOP,
        paddingHorizontal: spacing.md,
        borderRadius: radii.full,
        backgroundColor: colors.surface,
    },
    errorChip: { backgroundColor: colors.errorContainer },
    title: { flexShrink: 1 },
}));
