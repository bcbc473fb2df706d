import { useAnnouncement } from '~/hooks/useAnnouncement';

import Banner from './Banner';
import Button from './Button';

/** A form's main button. `action` comes from `useAsyncAction`: its error shows above the button. */
export default function SubmitButton({ action, ...buttonProps }) {
    useAnnouncement(action.errorText);

    return (
        <>
            {action.errorText && <Banner isInline tone="error" icon="alert-circle-outline" message={action.errorText} />}
            <Button isBusy={action.isBusy} {...buttonProps} />
        </>
    );
}
