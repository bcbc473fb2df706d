import { createContext, useContext, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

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

/** Returns an error handler that opens the TOTP step with the accepted `factors` on `totp_required`, and rethrows any other error. */
export function useTotpRedirect() {
    const navigation = useNavigation();
    const { updateFlow } = useAuthFlow();

    return function redirectIfTotpRequired(error, factors) {
        if (error.code !== 'totp_required') {
            throw error;
        }
        updateFlow({ factors });
        navigation.navigate('Totp');
    };
}
