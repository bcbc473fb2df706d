import { useTranslation } from 'react-i18next';

import ChatList from '~/components/chat/ChatList';
import RequestsBanner from '~/components/chat/RequestsBanner';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import Header from '~/components/Header';
import NotificationPrompt from '~/components/notifications/NotificationPrompt';
import PlanBanner from '~/components/PlanBanner';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import { sizes } from '~/global/theme';
import { useGetSyncProgressQuery } from '~/store/queries/account';
import { useListChatsQuery } from '~/store/queries/chat';

export default function ChatsScreen({ navigation }) {
    const { t } = useTranslation('chat');
    const { data: list, error, refetch } = useListChatsQuery();
    const { data: syncProgress } = useGetSyncProgressQuery();
    const openNewChat = () => navigation.navigate('NewChat');

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (list?.chats.length > 0) {
            return <ChatList chats={list.chats} />;
        }
        if (!list || syncProgress?.isInitialSync) {
            return <SkeletonRows avatarSize={sizes.chatAvatar} />;
        }
        return (
            <EmptyState
                icon="message-text-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                actionLabel={t('empty.action')}
                onAction={openNewChat}
            />
        );
    }

    return (
        <Screen isTab>
            <Header
                leading="menu"
                title={t('title')}
                actions={[
                    { icon: 'magnify', label: t('search.placeholder'), onPress: () => navigation.navigate('ChatSearch') },
                    { icon: 'qrcode-scan', label: t('scanCode'), onPress: () => navigation.navigate('ScanCode') },
                    {
                        icon: 'account-multiple-plus-outline',
                        label: t('newGroup'),
                        onPress: () => navigation.navigate('NewGroup'),
                    },
                ]}
            />
            <ConnectionBanner offlineMessage={t('offline')} />
            <PlanBanner area="chat" />
            {list?.requests.length > 0 && <RequestsBanner requests={list.requests} />}
            {list?.chats.length > 0 && <NotificationPrompt />}
            {renderContent()}
            <Fab icon="message-plus-outline" label={t('newChat')} onPress={openNewChat} />
        </Screen>
    );
}
