import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import Badge from '~/components/Badge';
import VerifiedMark from '~/components/contacts/VerifiedMark';
import HighlightedText from '~/components/HighlightedText';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { formatListTime } from '~/global/i18n/formatters';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';
import { useToday } from '~/hooks/useToday';

import SecurityIcon from './SecurityIcon';

const LINE_HEIGHT = 23;
const VERTICAL_PADDING = 10;
export const MIN_ROW_HEIGHT = 3 * LINE_HEIGHT + 2 * VERTICAL_PADDING;

function getTitle(t, { title, isOutgoing }) {
    if (!title) {
        return isOutgoing ? t('row.noRecipient') : t('row.noSender');
    }
    return isOutgoing ? t('row.recipients', { names: title }) : title;
}

function getRowTexts(t, row, today) {
    const time = formatListTime(row.time, today);
    if (row.isDamagedDraft) {
        return { ...t('row.damagedDraft', { returnObjects: true }), time };
    }
    return {
        title: getTitle(t, row),
        subject: row.subject || t('row.noSubject'),
        preview: row.security === 'unreadable' ? t('row.unreadablePreview') : row.preview,
        time,
    };
}

function getAccessibleName(t, row, { title, subject, preview, time, tagLabel }) {
    return [
        row.isUnread && t('row.unread'),
        title,
        row.isSenderVerified && t('contacts:verified'),
        subject,
        time,
        row.messageCount > 1 && t('row.messageCount', { count: row.messageCount }),
        row.security && t(`security.${row.security}`),
        row.hasAttachments && t('row.hasAttachments'),
        row.isStarred && t('row.starred'),
        tagLabel,
        preview,
    ]
        .filter(Boolean)
        .join(', ');
}

/** One mail, thread or draft in a list. `tagLabel` names its alias or folder. */
export default function MailRow({ row, tagLabel, searchText, isSelected = false, onPress, onLongPress, ...touchableProps }) {
    const { t } = useTranslation('mail');
    const styles = useStyles();
    const { title, subject, preview, time } = getRowTexts(t, row, useToday());
    const weight = row.isUnread ? 'semibold' : 'regular';
    const avatarName = row.isOutgoing ? row.title.split(', ')[0] : row.title;
    const lineProps = { searchText, numberOfLines: 1 };

    return (
        <Touchable
            label={getAccessibleName(t, row, { title, subject, preview, time, tagLabel })}
            aria-selected={isSelected}
            onPress={() => onPress(row)}
            onLongPress={onLongPress && (() => onLongPress(row))}
            style={[styles.row, isSelected && styles.selectedRow]}
            {...touchableProps}
        >
            {isSelected ? (
                <View style={styles.selectionMark}>
                    <Icon name="check" color="onPrimary" />
                </View>
            ) : (
                <Avatar address={row.avatarAddress} name={avatarName} icon={row.title ? undefined : 'account-outline'} />
            )}
            <View style={styles.lines}>
                <View style={styles.line}>
                    <HighlightedText text={title} weight={weight} style={styles.title} {...lineProps} />
                    {row.isSenderVerified && <VerifiedMark />}
                    {row.messageCount > 1 && (
                        <Text variant="secondary" weight="medium" color="onSurfaceVariant">
                            {row.messageCount}
                        </Text>
                    )}
                    {row.security && <SecurityIcon security={row.security} />}
                    <Text
                        variant="caption"
                        weight={weight}
                        color={row.isUnread ? 'primary' : 'onSurfaceVariant'}
                        style={styles.time}
                    >
                        {time}
                    </Text>
                    {row.isUnread && <View style={styles.unreadDot} />}
                </View>
                <HighlightedText text={subject} variant="secondary" weight={weight} align="left" {...lineProps} />
                <View style={styles.line}>
                    <HighlightedText
                        text={preview}
                        variant="secondary"
                        color="onSurfaceVariant"
                        style={styles.preview}
                        {...lineProps}
                    />
                    {Boolean(tagLabel) && <Badge label={tagLabel} style={styles.tag} />}
                    {row.hasAttachments && <Icon name="paperclip" size={16} />}
                    {row.isStarred && <Icon name="star" size={18} color="warning" />}
                </View>
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: VERTICAL_PADDING },
    selectedRow: { backgroundColor: colors.primaryContainer },
    selectionMark: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.mailAvatar,
        height: sizes.mailAvatar,
        borderRadius: radii.full,
        backgroundColor: colors.primary,
    },
    lines: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: LINE_HEIGHT },
    title: { flexShrink: 1 },
    time: { flexShrink: 0, marginLeft: 'auto' },
    unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
    preview: { flex: 1, textAlign: 'left' },
    tag: { maxWidth: '40%', paddingVertical: 3 },
}));
