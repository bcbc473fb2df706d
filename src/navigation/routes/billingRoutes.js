import SubscriptionScreen from '~/pages/settings/SubscriptionScreen';

export const billingRoutes = {
    screens: [{ name: 'Subscription', component: SubscriptionScreen }],
};
