import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ConfirmContext } from '~/hooks/useConfirm';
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
        Keyboard.dismiss();
        setIsVisible(true);
        return new Promise(resolve => setRequest({ ...options, resolve }));
    }, []);

    function resolveRequest(isConfirmed) {
        setIsVisible(false);
        request.resolve?.(isConfirmed);
    }

    useSessionEnd(() => resolveRequest(false));

    return (
        <ConfirmContext value={confirm}>
            {children}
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
