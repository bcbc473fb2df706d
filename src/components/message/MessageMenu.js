import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';
import MoveSheet from '~/components/mail/MoveSheet';
import { canReplyAll } from '~/global/message/replyOptions';
import { useDisclosure } from '~/hooks/useDisclosure';

import HeadersSheet from './HeadersSheet';
import { useSenderActions } from './useSenderActions';

/** With `isForThread` it offers `threadActions`; otherwise it offers replying to and deleting `message` alone. */
export default function MessageMenu({ message, isForThread, threadActions, isVisible, onClose }) {
    const { t } = useTranslation('message');
    const navigation = useNavigation();
    const senderActions = useSenderActions(message);
    const moveSheet = useDisclosure();
    const headersSheet = useDisclosure();
    const { id, content, folder, isOutgoing } = message;
    const openCompose = params => navigation.navigate('Compose', params);

    function listThreadActions() {
        const canReportSpam = !isOutgoing && folder !== 'spam';
        return [
            { icon: 'email-outline', label: t('commands.markUnread'), onPress: threadActions.markUnread },
            { icon: 'folder-move-outline', label: t('mail:mailActions.move'), onPress: moveSheet.open },
            canReportSpam && {
                icon: 'alert-octagon-outline',
                label: t('mail:mailActions.reportSpam'),
                onPress: () => threadActions.moveTo('spam'),
            },
        ];
    }

    function listReplyActions() {
        if (!content) {
            return [];
        }
        return [
            { icon: 'reply-outline', label: t('commands.reply'), onPress: () => openCompose({ replyToMailId: id }) },
            canReplyAll(message) && {
                icon: 'reply-all-outline',
                label: t('commands.replyAll'),
                onPress: () => openCompose({ replyToMailId: id, replyAll: true }),
            },
            { icon: 'share-outline', label: t('commands.forward'), onPress: () => openCompose({ forwardMailId: id }) },
        ];
    }

    const actions = [
        ...(isForThread ? listThreadActions() : listReplyActions()),
        content && { icon: 'code-tags', label: t('commands.viewHeaders'), onPress: headersSheet.open },
        ...senderActions,
        !isForThread && {
            icon: 'trash-can-outline',
            label: t('commands.deleteMessage'),
            isDestructive: true,
            onPress: () => threadActions.removeMessage(message),
        },
    ];

    return (
        <>
            <ActionSheet isVisible={isVisible} onClose={onClose} actions={actions} />
            <MoveSheet
                isVisible={moveSheet.isVisible}
                onClose={moveSheet.close}
                currentFolder={folder}
                isOutgoing={isOutgoing}
                onSelect={threadActions.moveTo}
            />
            {content && <HeadersSheet message={message} isVisible={headersSheet.isVisible} onClose={headersSheet.close} />}
        </>
    );
}
