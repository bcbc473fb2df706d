// The package's index would bundle all eighteen font files, so each weight is imported by its own path.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Font files by family name, loaded before the splash screen hides. */
export const fontSources = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, MaterialDesignIcons };
