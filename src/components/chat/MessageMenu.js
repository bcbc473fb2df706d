import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import { useSaveActions } from '~/components/media/useSaveActions';
import { canCopy, canDeleteForEveryone, canEdit, canForward, canReact, canReply } from '~/global/chat/permissions';
import { isUnsent } from '~/global/chat/storage';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useCopyText } from '~/hooks/useCopyText';
import { deleteMessage, setReaction } from '~/store/actions/chat';

import { MessageActionsContext } from './MessageActionsContext';
import MessageQuote from './MessageQuote';
import ReactionPicker from './ReactionPicker';

export default function MessageMenu({ message, canRespond, isVisible, onClose, onEdit }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const copyText = useCopyText();
    const { startReply, openDetails } = useContext(MessageActionsContext);
    const saveActions = useSaveActions(message);
    const update = useAsyncAction(thunk => dispatch(thunk), { area: 'chat', showsSnackbar: true });

    function changeReaction(emoji) {
        onClose();
        update.run(setReaction(message.id, emoji));
    }

    function createDeleteAction({ icon, scope, textKey = scope }) {
        const texts = t(`deleteMessage.${textKey}`, { returnObjects: true });
        const confirmLabel = t(textKey === 'unsent' ? 'actions.discard' : 'actions.delete');
        async function confirmDeletion() {
            if (await confirm({ title: texts.title, message: texts.message, confirmLabel })) {
                await update.run(deleteMessage(message.id, scope));
            }
        }
        return { icon, label: texts.action, isDestructive: true, onPress: confirmDeletion };
    }

    const actions = [
        canRespond &&
            canReply(message) && { icon: 'reply-outline', label: t('message.reply'), onPress: () => startReply(message) },
        canForward(message) && {
            icon: 'share-outline',
            label: t('message.forward'),
            onPress: () => navigation.navigate('ForwardMessage', { messageId: message.id }),
        },
        canCopy(message) && { icon: 'content-copy', label: t('actions.copy'), onPress: () => copyText(message.text) },
        canRespond &&
            canEdit(message) && { icon: 'pencil-outline', label: t('actions.edit'), onPress: () => onEdit(message) },
        ...saveActions,
        !isUnsent(message) && {
            icon: 'information-outline',
            label: t('message.details'),
            onPress: () => openDetails(message),
        },
        createDeleteAction({ icon: 'delete-outline', scope: 'me', textKey: isUnsent(message) ? 'unsent' : 'me' }),
        canRespond &&
            canDeleteForEveryone(message) &&
            createDeleteAction({ icon: 'delete-sweep-outline', scope: 'everyone' }),
    ];

    return (
        <ActionSheet
            isVisible={isVisible}
            onClose={onClose}
            header={
                <>
                    <MessageQuote message={message} color="onSurfaceVariant" nameColor="onSurface" style={styles.quote} />
                    {canRespond && canReact(message) && (
                        <ReactionPicker reactions={message.reactions} onChange={changeReaction} />
                    )}
                </>
            }
            actions={actions}
        />
    );
}

const styles = StyleSheet.create({
    quote: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
