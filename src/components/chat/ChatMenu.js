import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import { getConversationTitle } from '~/components/groups/conversationText';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { setChatPinned } from '~/store/actions/chat';
import { setConversationMuted } from '~/store/actions/groups';
import { useIsChatPinnedQuery } from '~/store/queries/chat';

import { getChatInfoRoute } from './chatInfoRoute';
import { useDeleteChat } from './useDeleteChat';

export default function ChatMenu({ conversation, onDeleted, ...sheetProps }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { id, type, isMuted, isRequest } = conversation;
    const { currentData: isPinned } = useIsChatPinnedQuery(id);
    const update = useAsyncAction(thunk => dispatch(thunk), { showsSnackbar: true });
    const deletion = useDeleteChat(conversation, onDeleted);
    const infoRoute = getChatInfoRoute(conversation);
    const actions = [
        infoRoute && {
            icon: type === 'group' ? 'account-group-outline' : 'account-outline',
            label: t(type === 'group' ? 'menu.groupInfo' : 'menu.viewContact'),
            onPress: () => navigation.navigate(...infoRoute),
        },
        !isRequest && {
            icon: isPinned ? 'pin-off-outline' : 'pin-outline',
            label: t(isPinned ? 'menu.unpin' : 'menu.pin'),
            onPress: () => update.run(setChatPinned(id, !isPinned)),
        },
        {
            icon: isMuted ? 'bell-outline' : 'bell-off-outline',
            label: t(isMuted ? 'menu.unmute' : 'menu.mute'),
            onPress: () => update.run(setConversationMuted(id, !isMuted)),
        },
        { icon: 'delete-outline', label: t('menu.deleteChat'), isDestructive: true, onPress: deletion.run },
    ];

    return <ActionSheet title={getConversationTitle(t, conversation)} actions={actions} {...sheetProps} />;
}
