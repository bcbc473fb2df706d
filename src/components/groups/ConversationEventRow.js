import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useGetConversationQuery } from '~/store/queries/groups';

import AddPeopleButton from './AddPeopleButton';
import { getEventText, hasTruncatedNames } from './conversationText';

/** A membership or name change in a chat's timeline. */
export default function ConversationEventRow({ event }) {
    const { t } = useTranslation('groups');
    const { data: conversation } = useGetConversationQuery(event.conversationId);
    const isFormerMember = Boolean(conversation) && conversation.state !== 'active';
    // The list recycles rows, so the state names the event that it belongs to.
    const [expandedEventId, setExpandedEventId] = useState(null);
    const isComplete = expandedEventId === event.id || !hasTruncatedNames(event.people);

    return (
        <View style={styles.row}>
            <Text variant="caption" color="onSurfaceVariant" align="center">
                {getEventText(t, event, { isComplete, isFormerMember })}
            </Text>
            {!isComplete && (
                <Button
                    variant="text"
                    size="small"
                    label={t('events.showEveryone')}
                    onPress={() => setExpandedEventId(event.id)}
                />
            )}
            {event.type === 'entered' && <AddPeopleButton conversationId={event.conversationId} style={styles.addButton} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'center', paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
    addButton: { marginTop: spacing.md },
});
