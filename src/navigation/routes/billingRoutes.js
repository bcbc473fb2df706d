import DeleteAccountScreen from '~/pages/settings/DeleteAccountScreen';
import SubscriptionScreen from '~/pages/settings/SubscriptionScreen';

export const billingRoutes = {
    screens: [
        { name: 'Subscription', component: SubscriptionScreen },
        { name: 'DeleteAccount', component: DeleteAccountScreen },
    ],
};
