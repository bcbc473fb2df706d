import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { NavigationContext } from '@react-navigation/native';

/** While `isActive`, Android's Back calls `onBack` instead of leaving the screen. A screen that is not focused is skipped. */
export function useBackHandler(isActive, onBack) {
    // Undefined outside a screen, such as in a sheet's portal.
    const navigation = useContext(NavigationContext);
    const handleBackPress = useEffectEvent(() => {
        if (navigation && !navigation.isFocused()) {
            return false;
        }
        onBack();
        return true;
    });

    useEffect(() => {
        if (!isActive || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, [isActive]);
}
