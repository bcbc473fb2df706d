import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ConfirmationVisibilityContext, ConfirmContext } from '~/hooks/useConfirm';
import { useSessionEnd } from '~/hooks/useSessionEnd';

import Button from './Button';
import Dialog from './Dialog';

/** Draws the app's one confirmation dialog above `children`. Screens open it with `useConfirm`. */
export default function ConfirmProvider({ children }) {
    const { t } = useTranslation();
    // The request outlives `isVisible`, so that the dialog keeps its text while it fades out.
    const [request, setRequest] = useState({});
    const [isVisible, setIsVisible] = useState(false);
    const { title, message, confirmLabel, cancelLabel = t('actions.cancel'), isDestructive = true } = request;

    const confirm = useCallback(options => {
        KeyboardController.dismiss();
        setIsVisible(true);
        return new Promise(resolve => setRequest({ ...options, resolve }));
    }, []);

    function resolveRequest(isConfirmed) {
        setIsVisible(false);
        request.resolve?.(isConfirmed);
    }

    useSessionEnd(() => resolveRequest(false));
    // A request that a later one replaces is declined, so that its caller does not stay pending.
    useEffect(() => () => request.resolve?.(false), [request]);

    return (
        <ConfirmContext value={confirm}>
            <ConfirmationVisibilityContext value={isVisible}>{children}</ConfirmationVisibilityContext>
            <Dialog
                isVisible={isVisible}
                onClose={() => resolveRequest(false)}
                title={title}
                message={message}
                buttons={
                    <>
                        <Button variant="text" label={cancelLabel} onPress={() => resolveRequest(false)} />
                        <Button
                            variant={isDestructive ? 'dangerText' : 'text'}
                            label={confirmLabel}
                            onPress={() => resolveRequest(true)}
                        />
                    </>
                }
            />
        </ConfirmContext>
    );
}
