import { useExportActions } from '~/components/files/useExportActions';
import { useFileActions } from '~/components/files/useFileActions';
import { canSaveFiles } from '~/global/chat/permissions';

import { useMediaStatus } from './useMediaStatus';
import { useMediaTransfer } from './useMediaTransfer';

/** Returns the menu actions that share or save the file of `message`. An album's photos have them in the viewer. */
export function useSaveActions(message) {
    const exportActions = useExportActions(useFileActions());
    const status = useMediaStatus(message);
    const { download } = useMediaTransfer(message, status);

    if (message.files.length !== 1 || status.isUnavailable || !canSaveFiles(message)) {
        return [];
    }
    return exportActions.map(({ icon, label, exportFile }) => ({
        icon,
        label,
        onPress: async () => (await download()) && exportFile(message.files[0]),
    }));
}
