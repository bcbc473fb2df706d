import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import { getMessageSummary, getSenderName } from './messageSummary';

/** The sender and summary of `message`, which is null if this device does not have it. `title` replaces the sender. */
export default function MessageQuote({ message, title, color, nameColor = color, style }) {
    const { t } = useTranslation('chat');
    const { icon, text } = message ? getMessageSummary(t, message) : { text: t('summary.missingQuote') };

    return (
        <View style={style}>
            {message && (
                <Text variant="secondary" weight="semibold" color={nameColor} numberOfLines={1}>
                    {title ?? getSenderName(t, message)}
                </Text>
            )}
            <View style={styles.summary}>
                {icon && <Icon name={icon} size={15} color={color} />}
                <Text variant="secondary" color={color} numberOfLines={2} style={styles.text}>
                    {text}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
});
