import { createStackNavigator } from '@react-navigation/stack';

import { AuthFlowProvider } from '~/components/auth/authFlow';
import RecoveryCheckScreen from '~/pages/auth/RecoveryCheckScreen';
import RecoveryCodeScreen from '~/pages/auth/RecoveryCodeScreen';
import SignInScreen from '~/pages/auth/SignInScreen';
import SignUpScreen from '~/pages/auth/SignUpScreen';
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
            </Stack.Navigator>
        </AuthFlowProvider>
    );
}
