import DeleteAccountScreen from '~/pages/settings/DeleteAccountScreen';
import ServerVisibilityScreen from '~/pages/settings/ServerVisibilityScreen';
import SettingsScreen from '~/pages/settings/SettingsScreen';

export const settingsRoutes = {
    screens: [
        { name: 'Settings', component: SettingsScreen },
        { name: 'ServerVisibility', component: ServerVisibilityScreen },
        { name: 'DeleteAccount', component: DeleteAccountScreen },
    ],
};
