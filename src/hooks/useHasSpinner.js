import { use } from 'react';

import { ConfirmationVisibilityContext } from './useConfirm';

/** Returns whether a control with `isBusy` shows a spinner. An action that awaits a confirmation has not started its work. */
export function useHasSpinner(isBusy) {
    return isBusy && !use(ConfirmationVisibilityContext);
}
