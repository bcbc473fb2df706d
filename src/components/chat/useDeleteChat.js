import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { declineChatRequest, deleteChat } from '~/store/actions/chat';

function getDeletionKind({ type, state, isRequest }) {
    if (type === 'direct') {
        return 'direct';
    }
    if (state !== 'active') {
        return 'formerGroup';
    }
    return isRequest ? 'groupRequest' : 'group';
}

/** Returns the action that confirms and deletes a chat. Deleting a group's request also leaves the group. */
export function useDeleteChat(conversation, onDeleted) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const confirm = useConfirm();

    async function confirmDeletion() {
        const { id, isRequest } = conversation;
        const isConfirmed = await confirm({
            title: t('deleteChat.title'),
            message: t(`deleteChat.${getDeletionKind(conversation)}`),
            confirmLabel: t('actions.delete'),
        });
        if (isConfirmed) {
            await dispatch(isRequest ? declineChatRequest(id) : deleteChat(id));
            onDeleted?.();
        }
    }

    return useAsyncAction(confirmDeletion, { area: 'chat', showsSnackbar: true });
}
