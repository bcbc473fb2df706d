import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import { useUnacceptedAddresses } from '~/components/contacts/useUnacceptedAddresses';
import Text from '~/components/Text';
import { getErrorText } from '~/global/i18n/errorText';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { retryOutboxItem } from '~/store/actions/compose';

import DeliveryMark from './DeliveryMark';

/** Shows why `message` was not sent, with the action that resolves it. */
export default function SendFailure({ message }) {
    return message.sendError.code === 'key_changed' ? (
        <KeyChangeFailure message={message} />
    ) : (
        <RetryableFailure messageId={message.id} reason={getErrorText(message.sendError, 'chat')} />
    );
}

/** A retry succeeds only once another device has accepted the change, or the member has left. */
function KeyChangeFailure({ message: { id, conversationId, sendError } }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const [unacceptedAddress] = useUnacceptedAddresses(sendError, conversationId);

    if (!unacceptedAddress) {
        return <RetryableFailure messageId={id} reason={t('heldMessage.released')} />;
    }
    return (
        <FailureRow
            reason={getErrorText(sendError, 'chat')}
            label={t('heldMessage.review')}
            onPress={() => navigation.navigate('SafetyNumber', { address: unacceptedAddress })}
        />
    );
}

function RetryableFailure({ messageId, reason }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const retry = useAsyncAction(() => dispatch(retryOutboxItem(messageId)), { showsSnackbar: true });

    return <FailureRow reason={reason} label={t('actions.retry')} isBusy={retry.isBusy} onPress={retry.run} />;
}

function FailureRow({ reason, ...buttonProps }) {
    return (
        <View style={styles.failure}>
            <DeliveryMark deliveryState="failed" size={18} />
            <Text variant="caption" color="error" role="alert" style={styles.reason}>
                {reason}
            </Text>
            <Button variant="text" size="small" {...buttonProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    failure: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-end',
        maxWidth: 290,
        gap: 6,
        paddingRight: spacing.xs,
    },
    reason: { flexShrink: 1 },
});
