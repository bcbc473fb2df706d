import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import VerifiedMark from '~/components/contacts/VerifiedMark';
import Icon from '~/components/Icon';
import IconButton from '~/components/IconButton';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { formatListTime } from '~/global/i18n/formatters';
import { radii, sizes, spacing } from '~/global/theme';

import MessageDetails from './MessageDetails';
import { getSenderAvatarProps, getSenderName } from './senderName';
import { useRecipientSummary } from './useRecipientSummary';

/** `onMenuPress` adds a menu button, for a message that shares its screen with others. */
export default function MessageHeader({ message, onMenuPress }) {
    const { t } = useTranslation('message');
    const navigation = useNavigation();
    const senderName = getSenderName(t, message);
    const recipientSummary = useRecipientSummary(message);
    const [areDetailsShown, setAreDetailsShown] = useState(false);
    const { from, content, isOutgoing } = message;
    const showsRecipients = isOutgoing ? content !== null : senderName === from.address;

    return (
        <>
            <View style={styles.row}>
                <Touchable
                    label={t('openContact', { sender: senderName })}
                    disabled={isOutgoing || !from.address}
                    hitSlop={spacing.xs}
                    onPress={() =>
                        navigation.navigate('Contact', { address: from.address.toLowerCase(), suggestedName: from.name })
                    }
                    style={styles.avatarButton}
                >
                    <Avatar {...getSenderAvatarProps(message)} />
                </Touchable>
                <Touchable
                    aria-expanded={areDetailsShown}
                    accessibilityHint={areDetailsShown ? t('details.hide') : t('details.show')}
                    onPress={() => setAreDetailsShown(!areDetailsShown)}
                    style={styles.summary}
                >
                    <View style={styles.line}>
                        <Text weight="semibold" numberOfLines={1} style={styles.shrinkingText}>
                            {senderName}
                        </Text>
                        {message.isSenderVerified && <VerifiedMark size={16} />}
                        <Text variant="caption" color="onSurfaceVariant" style={styles.time}>
                            {formatListTime(message.receivedAt)}
                        </Text>
                    </View>
                    <View style={styles.line}>
                        <Text
                            variant="secondary"
                            color="onSurfaceVariant"
                            numberOfLines={1}
                            ellipsizeMode={showsRecipients ? 'tail' : 'middle'}
                            style={styles.shrinkingText}
                        >
                            {showsRecipients ? recipientSummary : from.address}
                        </Text>
                        <Icon name={areDetailsShown ? 'chevron-up' : 'chevron-down'} size={18} />
                    </View>
                </Touchable>
                {onMenuPress && (
                    <IconButton
                        icon="dots-vertical"
                        size={20}
                        color="onSurfaceVariant"
                        label={t('commands.messageOptions')}
                        onPress={onMenuPress}
                        style={styles.menuButton}
                    />
                )}
            </View>
            {areDetailsShown && <MessageDetails message={message} />}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatarButton: { borderRadius: radii.full },
    summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: spacing.xs },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrinkingText: { flexShrink: 1 },
    time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
    menuButton: { marginLeft: -spacing.md, marginRight: -spacing.md },
});
