import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import { useUnacceptedAddresses } from '~/components/contacts/useUnacceptedAddresses';
import FileTransferProgress from '~/components/files/FileTransferProgress';
import { useFileTransfer } from '~/components/files/useFileTransfer';
import Text from '~/components/Text';
import { formatListTime } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useGetConnectionStatusQuery } from '~/store/queries/account';

import { getShownState, STATE_APPEARANCES } from './outboxState';
import { useFailureReason } from './useFailureReason';
import { useOutboxActions } from './useOutboxActions';
import { useOutboxSummary } from './useOutboxSummary';

function OutboxCard({ item }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const { editing, retrying, discarding } = useOutboxActions(item);
    const { data: connectionStatus } = useGetConnectionStatusQuery();
    const { title, recipientNames } = useOutboxSummary(item);
    const { mail, conversationId, error } = item;
    const state = getShownState(item, connectionStatus);
    const isPartlyDelivered = state === 'partlyDelivered';
    const isHeld = useUnacceptedAddresses(error, conversationId).length > 0;
    const canRetry = (state === 'failed' && !isHeld) || (state === 'queued' && connectionStatus !== 'offline');

    return (
        <Card isPadded={false} style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.status}>
                    <Badge {...STATE_APPEARANCES[state]} label={t(`outbox.states.${state}`)} />
                    <Text variant="caption" color="onSurfaceVariant">
                        {formatListTime(item.createdAt)}
                    </Text>
                </View>
                <Text weight="semibold" numberOfLines={2}>
                    {title}
                </Text>
                {recipientNames !== null && (
                    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
                        {t('outbox.recipients', { names: recipientNames })}
                    </Text>
                )}
                {mail?.storageKeys.map(storageKey => (
                    <UploadProgress key={storageKey} storageKey={storageKey} />
                ))}
            </View>
            {error && (
                <FailureReason
                    item={item}
                    isHeld={isHeld}
                    canShowRecipients={recipientNames !== null}
                    tone={STATE_APPEARANCES[state].tone}
                />
            )}
            <View style={styles.buttons}>
                <Button
                    variant={isPartlyDelivered ? 'text' : 'dangerText'}
                    label={t(isPartlyDelivered ? 'actions.dismiss' : 'actions.discard')}
                    onPress={discarding.run}
                />
                {mail && (
                    <Button
                        variant="text"
                        label={t(isPartlyDelivered ? 'outbox.resend' : 'actions.edit')}
                        onPress={editing.run}
                    />
                )}
                {conversationId && (
                    <Button
                        variant="text"
                        label={t('outbox.openChat')}
                        onPress={() => navigation.navigate('Chat', { conversationId })}
                    />
                )}
                {canRetry && (
                    <Button variant="text" label={t('actions.retry')} isBusy={retrying.isBusy} onPress={retrying.run} />
                )}
            </View>
        </Card>
    );
}

export default memo(OutboxCard);

function UploadProgress({ storageKey }) {
    const transfer = useFileTransfer(storageKey);
    return (
        transfer && (
            <View style={styles.progress}>
                <FileTransferProgress transfer={transfer} />
            </View>
        )
    );
}

function FailureReason({ item, isHeld, canShowRecipients, tone }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const getFailureReason = useFailureReason();
    const { texts, needsPlan } = getFailureReason(item);

    if (item.error.code === 'key_changed' && !isHeld) {
        return <Banner message={t('outbox.keyChangeResolved')} />;
    }
    if (isHeld && canShowRecipients) {
        return <KeyChangeNotice addresses={item.error.details.addresses} />;
    }
    return (
        <Banner
            tone={tone}
            message={texts.join('\n')}
            actionLabel={needsPlan ? t('actions.seePlans') : undefined}
            onAction={() => navigation.navigate('Subscription')}
        />
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.md },
    summary: { gap: 2, padding: spacing.lg, paddingBottom: spacing.sm },
    status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: spacing.sm },
    progress: { marginTop: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.xs },
});
