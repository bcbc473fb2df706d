import IconButton from '~/components/IconButton';

import { useExportActions } from './useExportActions';
import { useFileActions } from './useFileActions';

/** The buttons in a viewer's toolbar that share or save `file`. */
export default function ViewerActions({ file, canSaveToVault }) {
    const actions = useExportActions(useFileActions(), { canSaveToVault });

    return actions.map(({ icon, label, exportFile }) => (
        <IconButton key={icon} icon={icon} color="onMedia" label={label} onPress={() => exportFile(file)} />
    ));
}
