import { useWindowDimensions } from 'react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { radii, spacing, useTheme } from '~/global/theme';

import DrawerContent from './DrawerContent';
import { tabs } from './routes';
import TabBar from './TabBar';

const MAX_DRAWER_WIDTH = 320;
const MIN_BACKDROP_WIDTH = 32;

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

export default function HomeNavigator() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { width: windowWidth } = useWindowDimensions();
    const screenOptions = {
        headerShown: false,
        drawerType: 'front',
        // A wider edge would compete with the swipe actions of list rows.
        swipeEdgeWidth: spacing.xl,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('actions.closeMenu'),
        drawerStyle: {
            width: Math.min(MAX_DRAWER_WIDTH, windowWidth - MIN_BACKDROP_WIDTH),
            borderTopRightRadius: radii.sheet,
            borderBottomRightRadius: radii.sheet,
        },
    };

    return (
        <Drawer.Navigator screenOptions={screenOptions} drawerContent={props => <DrawerContent {...props} />}>
            <Drawer.Screen name="Tabs" component={TabNavigator} />
        </Drawer.Navigator>
    );
}

function TabNavigator() {
    return (
        <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
            {tabs.map(tab => (
                <Tab.Screen key={tab.name} name={tab.name} component={tab.component} />
            ))}
        </Tab.Navigator>
    );
}
