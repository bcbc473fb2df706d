import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import Icon from '~/components/Icon';
import SecurityIcon from '~/components/mail/SecurityIcon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { formatListTime } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';

import { getSenderAvatarProps, getSenderName } from './senderName';

export default function CollapsedMessage({ message, onPress }) {
    const { t } = useTranslation('message');

    return (
        <Touchable aria-expanded={false} onPress={onPress} style={styles.row}>
            <Avatar {...getSenderAvatarProps(message)} />
            <View style={styles.texts}>
                <View style={styles.line}>
                    <Text weight="medium" numberOfLines={1} style={styles.name}>
                        {getSenderName(t, message)}
                    </Text>
                    <SecurityIcon security={message.security} size={14} />
                    <Text variant="caption" color="onSurfaceVariant" style={styles.time}>
                        {formatListTime(message.receivedAt)}
                    </Text>
                </View>
                <View style={styles.line}>
                    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.preview}>
                        {message.preview}
                    </Text>
                    {message.hasAttachments && <Icon name="paperclip" size={16} />}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
    texts: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    preview: { flex: 1, textAlign: 'left' },
    name: { flexShrink: 1 },
    time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
});
