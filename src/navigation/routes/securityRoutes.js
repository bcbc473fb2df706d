import ChangePasswordScreen from '~/pages/settings/ChangePasswordScreen';
import DevicesScreen from '~/pages/settings/DevicesScreen';
import NewRecoveryCodeScreen from '~/pages/settings/NewRecoveryCodeScreen';
import TwoFactorScreen from '~/pages/settings/TwoFactorScreen';

export const securityRoutes = {
    screens: [
        { name: 'ChangePassword', component: ChangePasswordScreen },
        { name: 'TwoFactor', component: TwoFactorScreen },
        { name: 'NewRecoveryCode', component: NewRecoveryCodeScreen },
        { name: 'Devices', component: DevicesScreen },
    ],
};
