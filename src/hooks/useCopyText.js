import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/** Returns `copyText(text, message)`, which writes `text` to the clipboard and shows `message` in a snackbar. */
export function useCopyText() {
    const { t } = useTranslation();
    const { clipboard, haptics } = useServices();
    const showSnackbar = useSnackbar();

    return useCallback(
        (text, message = t('states.copied')) => {
            clipboard.setString(text);
            haptics.playSelection();
            showSnackbar({ message, durationMs: 2000 });
        },
        [clipboard, haptics, showSnackbar, t],
    );
}
