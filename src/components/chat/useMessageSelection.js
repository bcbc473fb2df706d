import { useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { useLinkPress } from '~/components/message/useLinkPress';
import { isCompleteInviteLink } from '~/global/groups/inviteLink';
import { useServices } from '~/hooks/useServices';
import { useGetChatMessageQuery } from '~/store/queries/chat';

/** Holds the message whose sheet is open and the one being replied to. `actions` is the value of MessageActionsContext. */
export function useMessageSelection() {
    const navigation = useNavigation();
    const { haptics } = useServices();
    const { handleLinkPress, linkSheetProps } = useLinkPress();
    const [sheet, setSheet] = useState({ name: null, messageId: null });
    const [replyToId, setReplyToId] = useState(null);
    const { currentData: selectedMessage } = useGetChatMessageQuery(sheet.messageId ?? skipToken);

    const actions = useMemo(
        () => ({
            openMenu(message) {
                haptics.playImpact();
                setSheet({ name: 'menu', messageId: message.id });
            },
            openDetails: message => setSheet({ name: 'details', messageId: message.id }),
            openSender: message => navigation.navigate('Contact', { address: message.sender.address }),
            startReply: message => setReplyToId(message.id),
            openLink: href =>
                isCompleteInviteLink(href) ? navigation.navigate('JoinGroup', { link: href }) : handleLinkPress(href),
        }),
        [handleLinkPress, haptics, navigation],
    );

    function getSheetProps(name) {
        return {
            message: selectedMessage,
            isVisible: sheet.name === name,
            // `messageId` stays, so that the sheet keeps its content while it closes.
            onClose: () => setSheet(current => (current.name === name ? { ...current, name: null } : current)),
        };
    }

    return { actions, selectedMessage, getSheetProps, linkSheetProps, replyToId, cancelReply: () => setReplyToId(null) };
}
