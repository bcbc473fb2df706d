import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BottomSheet from '~/components/BottomSheet';
import PersonRow from '~/components/contacts/PersonRow';
import Text from '~/components/Text';
import { formatDateTime, formatListTime } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useGetMessageRecipientsQuery } from '~/store/queries/chat';

import DeliveryMark from './DeliveryMark';
import SectionLabel from './SectionLabel';

/** Shows a message's reactions, and its sender or the delivery state for each recipient. */
export default function MessageDetailsSheet({ message, ...sheetProps }) {
    const { t } = useTranslation('chat');

    return (
        <BottomSheet
            isPadded={false}
            title={t('details.title')}
            description={formatDateTime(message.sentAt)}
            {...sheetProps}
        >
            <MessagePeople message={message} />
        </BottomSheet>
    );
}

function MessagePeople({ message }) {
    const { t } = useTranslation('chat');
    const { currentData: recipients = [] } = useGetMessageRecipientsQuery(message.id);

    return (
        <View style={styles.content}>
            {!message.isOutgoing && (
                <>
                    <SectionLabel label={t('details.from')} />
                    <PersonRow person={message.sender} />
                </>
            )}
            {message.reactions.length > 0 && <SectionLabel label={t('details.reactions')} />}
            {message.reactions.flatMap(({ emoji, people }) =>
                people.map(person => (
                    <PersonRow key={person.address} person={person} trailing={<Text variant="title">{emoji}</Text>} />
                )),
            )}
            {recipients.length > 0 && <SectionLabel label={t('details.to')} />}
            {recipients.map(recipient => (
                <PersonRow key={recipient.address} person={recipient} trailing={<RecipientState recipient={recipient} />} />
            ))}
        </View>
    );
}

function RecipientState({ recipient: { deliveryState, at } }) {
    const { t } = useTranslation('chat');

    return (
        <View style={styles.state}>
            <View style={styles.stateLine}>
                <DeliveryMark deliveryState={deliveryState} label={null} />
                <Text variant="caption" weight="medium">
                    {t(`delivery.${deliveryState}`)}
                </Text>
            </View>
            {at !== null && (
                <Text variant="caption" color="onSurfaceVariant">
                    {formatListTime(at)}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.sm },
    state: { alignItems: 'flex-end', gap: 2 },
    stateLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
