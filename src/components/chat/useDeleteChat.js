import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { deleteChat } from '~/store/actions/chat';
import { leaveGroup } from '~/store/actions/groups';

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
        const kind = getDeletionKind(conversation);
        if (
            !(await confirm({
                title: t('deleteChat.title'),
                message: t(`deleteChat.${kind}`),
                confirmLabel: t('actions.delete'),
            }))
        ) {
            return;
        }
        if (kind === 'groupRequest') {
            await dispatch(leaveGroup(conversation.id));
        }
        await dispatch(deleteChat(conversation.id));
        onDeleted?.();
    }

    return useAsyncAction(confirmDeletion, { area: 'chat', showsSnackbar: true });
}
