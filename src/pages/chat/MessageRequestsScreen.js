import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import ChatList from '~/components/chat/ChatList';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { useListChatsQuery } from '~/store/queries/chat';

export default function MessageRequestsScreen() {
    const { t } = useTranslation('chat');
    const { data: list, error, refetch } = useListChatsQuery();

    function renderContent() {
        if (!list) {
            return error && <ErrorState error={error} onRetry={refetch} />;
        }
        if (list.requests.length === 0) {
            return (
                <EmptyState
                    icon="message-question-outline"
                    title={t('requests.empty.title')}
                    message={t('requests.empty.message')}
                />
            );
        }
        return (
            <>
                <Banner icon="eye-off-outline" message={t('requests.note')} />
                <ChatList chats={list.requests} />
            </>
        );
    }

    return (
        <Screen>
            <Header title={t('requests.title')} />
            {renderContent()}
        </Screen>
    );
}
