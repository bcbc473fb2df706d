import { createContext, useContext, useState } from 'react';

const AuthFlowContext = createContext(null);

/** Carries the password and recovery words between the signed-out screens. They stay out of route params and the store. */
export function AuthFlowProvider({ children }) {
    const [flow, setFlow] = useState({});
    const updateFlow = changes => setFlow(currentFlow => ({ ...currentFlow, ...changes }));

    return <AuthFlowContext value={{ flow, updateFlow }}>{children}</AuthFlowContext>;
}

export function useAuthFlow() {
    return useContext(AuthFlowContext);
}
