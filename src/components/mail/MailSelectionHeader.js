import { useTranslation } from 'react-i18next';

import ActionSheet from '~/components/ActionSheet';
import { useDisclosure } from '~/hooks/useDisclosure';

import { FOLDER_ICONS } from './folderIcons';
import MoveSheet from './MoveSheet';
import { getPrimaryMove } from './primaryMove';
import SelectionHeader from './SelectionHeader';
import { useBlockSenderAction } from './useBlockSenderAction';
import { useMailActions } from './useMailActions';

/** `getMailIds(rowIds)` resolves to the ids of the messages that the rows represent. */
export default function MailSelectionHeader({ selection, getMailIds }) {
    const { t } = useTranslation('mail');
    const mailActions = useMailActions();
    const moreSheet = useDisclosure();
    const moveSheet = useDisclosure();
    const { selectedRows } = selection;
    const rowIds = selectedRows.map(row => row.id);
    const isOutgoing = selectedRows.every(row => row.isOutgoing);
    const folders = [...new Set(selectedRows.map(row => row.folder))];
    const sharedFolder = folders.length === 1 ? folders[0] : null;
    const canReportSpam = !isOutgoing && sharedFolder !== 'spam';
    const senderAddresses = [...new Set(selectedRows.map(row => row.fromAddress))];
    const blockAction = useBlockSenderAction(!isOutgoing && senderAddresses.length === 1 ? senderAddresses[0] : null);
    const primaryMove = getPrimaryMove(t, { folders, isOutgoing });

    async function clearSelectionAfter(action) {
        if (await action) {
            selection.clear();
        }
    }

    const moveTo = async folder => clearSelectionAfter(mailActions.moveTo(await getMailIds(rowIds), folder));
    const removeMail = async () => clearSelectionAfter(mailActions.remove(await getMailIds(rowIds)));
    const markRead = async () => clearSelectionAfter(mailActions.setRead(await getMailIds(rowIds), true));
    const removeStars = async () => clearSelectionAfter(mailActions.setStarred(await getMailIds(rowIds), false));
    // Flagging the latest message is enough to flag its thread.
    const markUnread = () => clearSelectionAfter(mailActions.setRead(rowIds, false));
    const addStars = () => clearSelectionAfter(mailActions.setStarred(rowIds, true));

    const headerActions = [
        { icon: primaryMove.icon, label: primaryMove.label, onPress: () => moveTo(primaryMove.folder) },
        { icon: FOLDER_ICONS.trash, label: t('actions.delete'), onPress: removeMail },
        selectedRows.some(row => row.isUnread)
            ? { icon: 'email-open-outline', label: t('mailActions.markRead'), onPress: markRead }
            : { icon: 'email-outline', label: t('mailActions.markUnread'), onPress: markUnread },
        { icon: 'dots-vertical', label: t('actions.more'), onPress: moreSheet.open },
    ];
    const sheetActions = [
        selectedRows.every(row => row.isStarred)
            ? { icon: 'star-off-outline', label: t('mailActions.unstar'), onPress: removeStars }
            : { icon: 'star-outline', label: t('mailActions.star'), onPress: addStars },
        { icon: 'folder-move-outline', label: t('mailActions.move'), onPress: moveSheet.open },
        canReportSpam && { icon: FOLDER_ICONS.spam, label: t('mailActions.reportSpam'), onPress: () => moveTo('spam') },
        blockAction,
        { icon: 'checkbox-multiple-marked-outline', label: t('mailActions.selectAll'), onPress: selection.selectAll },
    ];

    return (
        <>
            <SelectionHeader selection={selection} actions={headerActions} />
            <ActionSheet isVisible={moreSheet.isVisible} actions={sheetActions} onClose={moreSheet.close} />
            <MoveSheet
                isVisible={moveSheet.isVisible}
                currentFolder={sharedFolder}
                isOutgoing={isOutgoing}
                onSelect={moveTo}
                onClose={moveSheet.close}
            />
        </>
    );
}
