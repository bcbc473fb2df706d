import { createStackNavigator } from '@react-navigation/stack';

import { AuthFlowProvider } from '~/components/auth/authFlow';
import LostAccessScreen from '~/pages/auth/LostAccessScreen';
import LostAuthenticatorScreen from '~/pages/auth/LostAuthenticatorScreen';
import RecoverScreen from '~/pages/auth/RecoverScreen';
import RecoveryCheckScreen from '~/pages/auth/RecoveryCheckScreen';
import RecoveryCodeScreen from '~/pages/auth/RecoveryCodeScreen';
import ResetPasswordScreen from '~/pages/auth/ResetPasswordScreen';
import SignInScreen from '~/pages/auth/SignInScreen';
import SignUpScreen from '~/pages/auth/SignUpScreen';
import TotpScreen from '~/pages/auth/TotpScreen';
import WelcomeScreen from '~/pages/auth/WelcomeScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** With `isSessionExpired` the device still holds an account's data, so the stack starts at Sign in and has no Sign up. */
export default function SignedOutNavigator({ isSessionExpired }) {
    const screenOptions = useStackOptions();

    return (
        <AuthFlowProvider>
            <Stack.Navigator screenOptions={screenOptions}>
                {!isSessionExpired && (
                    <>
                        <Stack.Screen name="Welcome" component={WelcomeScreen} />
                        <Stack.Screen name="SignUp" component={SignUpScreen} />
                        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
                        <Stack.Screen name="RecoveryCheck" component={RecoveryCheckScreen} />
                    </>
                )}
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="Totp" component={TotpScreen} />
                <Stack.Screen name="LostAuthenticator" component={LostAuthenticatorScreen} />
                <Stack.Screen name="Recover" component={RecoverScreen} />
                <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
                <Stack.Screen name="LostAccess" component={LostAccessScreen} />
            </Stack.Navigator>
        </AuthFlowProvider>
    );
}
