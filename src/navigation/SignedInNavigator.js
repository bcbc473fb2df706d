import { createStackNavigator } from '@react-navigation/stack';

import HomeNavigator from './HomeNavigator';
import { rootComponents, stackScreens } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export default function SignedInNavigator() {
    const screenOptions = useStackOptions();

    return (
        <>
            <Stack.Navigator screenOptions={screenOptions}>
                <Stack.Screen name="Home" component={HomeNavigator} />
                {stackScreens.map(screen => (
                    <Stack.Screen key={screen.name} {...screen} />
                ))}
            </Stack.Navigator>
            {rootComponents.map((Root, index) => (
                <Root key={index} />
            ))}
        </>
    );
}
