import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';

/** Runs the machine that the thunk creator `createMachine` returns until unmount. Returns `[state, getMachine]`. */
export function useStateMachine(createMachine, initialState, { onError, onSend }) {
    const dispatch = useDispatch();
    const machineRef = useRef(null);
    const getMachine = useCallback(() => machineRef.current, []);
    const [state, setState] = useState(initialState);
    const handleError = useEffectEvent(error => onError(error));
    const handleSend = useEffectEvent(attachment => onSend(attachment));

    useEffect(() => {
        const machine = dispatch(
            createMachine({
                onChange: setState,
                onError: error => handleError(error),
                onSend: attachment => handleSend(attachment),
            }),
        );
        machineRef.current = machine;
        return () => {
            machine.close().catch(reportBackgroundError);
        };
    }, [createMachine, dispatch]);

    return [state, getMachine];
}
