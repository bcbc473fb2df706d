import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import TimerMark from '~/components/media/TimerMark';
import Text from '~/components/Text';
import { formatTime } from '~/global/i18n/formatters';

import { getBubbleColors } from './bubbleColors';
import DeliveryMark from './DeliveryMark';

/** A message's timer, time and delivery mark. */
export default function MessageMeta({ message, color = getBubbleColors(message.isOutgoing).secondaryText, style }) {
    const { t } = useTranslation('chat');
    const { deliveryState } = message;
    const timeText = deliveryState === 'queued' ? t('delivery.queued') : formatTime(message.sentAt);

    return (
        <View style={[styles.meta, style]}>
            {Boolean(message.expiresAfterSec) && <TimerMark message={message} color={color} />}
            <Text variant="caption" color={color}>
                {message.isEdited ? `${t('message.edited')} · ${timeText}` : timeText}
            </Text>
            {deliveryState && deliveryState !== 'failed' && (
                <DeliveryMark deliveryState={deliveryState} size={14} color={color} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    meta: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
});
