import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import { pickFiles } from '~/store/actions/files';

import { createFileSourceActions } from './fileSources';
import { useFileErrorSnackbar } from './useFileErrorSnackbar';

/** Offers the system pickers. `onPick(temporaryFiles, source)` takes ownership of the files, and is not called on cancel. */
export default function FileSourceSheet({ isVisible, onDismiss, onPick, title, limit, maxSizeBytes }) {
    const { t } = useTranslation('files');
    const dispatch = useDispatch();
    const showError = useFileErrorSnackbar();

    async function pickFromSource(source) {
        const files = await dispatch(pickFiles(source, { limit, maxSizeBytes }));
        if (files.length > 0) {
            await onPick(files, source);
        }
    }

    const actions = createFileSourceActions(t, source => pickFromSource(source).catch(showError));
    return <ActionSheet isVisible={isVisible} onClose={onDismiss} title={title} actions={actions} />;
}
