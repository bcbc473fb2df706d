import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { defineBackgroundTask } from '~/platform/backgroundTasks';
import { createNativeServices } from '~/platform/createNativeServices';
import { runBackgroundSync } from '~/store/backgroundSync';

import App from '../../App';
import { BILLING_OUTCOMES, createFakeBilling } from '../fakes/billing';
import SelfTestModal from './selfTest/SelfTestModal';

// The development API runs on the same computer as Metro.
const { extra, hostUri } = Constants.expoConfig;
const { hostname } = new URL(`http://${hostUri}`);
const billing = createFakeBilling();
const services = { ...createNativeServices({ apiBaseUrl: `http://${hostname}:${extra.apiPort}` }), billing };

function registerMenuItems(openSelfTest) {
    const billingItems = BILLING_OUTCOMES.map(outcome => ({
        name: `Purchase outcome: ${outcome}`,
        callback: () => billing.setOutcome(outcome),
        shouldCollapse: true,
    }));
    registerDevMenuItems([{ name: 'Device self-test', callback: openSelfTest, shouldCollapse: true }, ...billingItems]);
}

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => (
    <>
        <App services={services} />
        <SelfTestModal services={services} onReady={registerMenuItems} />
    </>
));
