import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { PERSON_AVATAR_SIZE } from '~/components/contacts/PersonRow';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import ConversationAvatar from '~/components/groups/ConversationAvatar';
import { getConversationTitle } from '~/components/groups/conversationText';
import Icon from '~/components/Icon';
import ListRow from '~/components/ListRow';
import SkeletonRows from '~/components/SkeletonRows';
import { useListForwardTargetsQuery } from '~/store/queries/chat';

/** A single choice among the chats that match `searchText`. `onSelect` receives a Chat. */
export default function ForwardTargetList({ searchText, selectedId, onSelect, onClearSearch }) {
    const { t } = useTranslation('chat');
    const { data: chats, error, refetch } = useListForwardTargetsQuery(searchText);

    function renderItem({ item: chat }) {
        const isSelected = chat.id === selectedId;
        return (
            <ListRow
                role="radio"
                aria-checked={isSelected}
                leading={<ConversationAvatar conversation={chat} size={PERSON_AVATAR_SIZE} />}
                title={getConversationTitle(t, chat)}
                subtitle={chat.peer?.address ?? t('forward.memberCount', { count: chat.memberCount })}
                subtitleLineCount={1}
                trailing={
                    isSelected ? (
                        <Icon name="check-circle" color="primary" />
                    ) : (
                        <Icon name="circle-outline" color="outline" />
                    )
                }
                onPress={() => onSelect(chat)}
            />
        );
    }

    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!chats) {
        return <SkeletonRows avatarSize={PERSON_AVATAR_SIZE} />;
    }
    if (chats.length === 0) {
        return (
            <EmptyState
                icon="text-search"
                title={t('forward.empty.title')}
                message={t('forward.empty.message')}
                actionLabel={searchText ? t('actions.clearSearch') : null}
                onAction={onClearSearch}
            />
        );
    }
    return (
        <FlashList
            role="radiogroup"
            data={chats}
            keyExtractor={chat => chat.id}
            renderItem={renderItem}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}
