import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import ReplyDraftBanner from '~/components/compose/ReplyDraftBanner';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import { getPrimaryMove } from '~/components/mail/primaryMove';
import MessageMenu from '~/components/message/MessageMenu';
import MessageSkeleton from '~/components/message/MessageSkeleton';
import ReplyBar from '~/components/message/ReplyBar';
import Thread from '~/components/message/Thread';
import { useMarkAsRead } from '~/components/message/useMarkAsRead';
import { useNewMessages } from '~/components/message/useNewMessages';
import { useThreadActions } from '~/components/message/useThreadActions';
import Screen from '~/components/Screen';
import { findReplyTarget } from '~/global/message/replyOptions';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetThreadQuery } from '~/store/queries/mail';

function LoadedMessageScreen({ threadMessages, openedMessage }) {
    const { t } = useTranslation('mail');
    const {
        shownMessages: messages,
        newMessages,
        scrollTargetId,
        showNewMessages,
    } = useNewMessages(threadMessages, openedMessage);
    const threadActions = useThreadActions(messages, openedMessage);
    const menu = useDisclosure();
    // Null while the menu is for the whole thread.
    const [menuMessage, setMenuMessage] = useState(null);
    const primaryMove = getPrimaryMove(t, { folders: [openedMessage.folder], isOutgoing: openedMessage.isOutgoing });
    const replyTarget = findReplyTarget(messages);
    useMarkAsRead(messages);

    function openMenu(message) {
        setMenuMessage(message);
        menu.open();
    }

    const starAppearance = threadActions.isStarred
        ? { icon: 'star', color: 'warning', label: t('mailActions.unstar') }
        : { icon: 'star-outline', label: t('mailActions.star') };
    const headerActions = [
        { icon: primaryMove.icon, label: primaryMove.label, onPress: () => threadActions.moveTo(primaryMove.folder) },
        { icon: 'trash-can-outline', label: t('actions.delete'), onPress: threadActions.removeThread },
        { ...starAppearance, onPress: threadActions.toggleStar },
        { icon: 'dots-vertical', label: t('actions.more'), onPress: () => openMenu(null) },
    ];

    return (
        <Screen>
            <Header actions={headerActions} />
            <ConnectionBanner offlineMessage={t('offline')} />
            <Thread
                messages={messages}
                openedMailId={openedMessage.id}
                scrollTargetId={scrollTargetId}
                onMenuPress={openMenu}
            />
            {newMessages.length > 0 && (
                <Banner
                    icon="email-outline"
                    message={t('message:newMessages', { count: newMessages.length })}
                    actionLabel={t('message:showNewMessages')}
                    onAction={showNewMessages}
                />
            )}
            <ReplyDraftBanner messages={messages} />
            {replyTarget && <ReplyBar message={replyTarget} />}
            <MessageMenu
                message={menuMessage ?? openedMessage}
                isForThread={!menuMessage}
                threadActions={threadActions}
                isVisible={menu.isVisible}
                onClose={menu.close}
            />
        </Screen>
    );
}

export default function MessageScreen({ route, navigation }) {
    const { t } = useTranslation('message');
    const { data: messages, currentData, error, refetch } = useGetThreadQuery(route.params.mailId);
    const openedMessage = messages?.find(message => message.id === route.params.mailId);

    if (openedMessage) {
        return <LoadedMessageScreen key={openedMessage.threadId} threadMessages={messages} openedMessage={openedMessage} />;
    }
    return (
        <Screen>
            <Header />
            {error && <ErrorState error={error} onRetry={refetch} />}
            {!error && !currentData && <MessageSkeleton />}
            {!error && currentData && (
                <EmptyState
                    icon="email-remove-outline"
                    title={t('missing.title')}
                    message={t('missing.message')}
                    actionLabel={t('missing.action')}
                    onAction={navigation.goBack}
                />
            )}
        </Screen>
    );
}
