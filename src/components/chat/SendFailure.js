import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Text from '~/components/Text';
import { getErrorText } from '~/global/i18n/errorText';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { retryOutboxItem } from '~/store/actions/compose';

import DeliveryMark from './DeliveryMark';

export default function SendFailure({ message }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const retry = useAsyncAction(() => dispatch(retryOutboxItem(message.id)), { showsSnackbar: true });

    return (
        <View style={styles.failure}>
            <DeliveryMark deliveryState="failed" size={18} />
            <Text variant="caption" color="error" role="alert" style={styles.reason}>
                {getErrorText(message.sendError, 'chat')}
            </Text>
            <Button variant="text" size="small" label={t('actions.retry')} isBusy={retry.isBusy} onPress={retry.run} />
        </View>
    );
}

const styles = StyleSheet.create({
    failure: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    reason: { flexShrink: 1 },
});
