import { modelName, osName } from 'expo-device';

import { prepaidCodeBilling } from '~/global/billing/prepaidCodes';

import { appState } from './appState';
import { backgroundTasks } from './backgroundTasks';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { deleteDatabase, openDatabase } from './database';
import { createDeviceServices } from './deviceServices';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { linking } from './linking';
import { createNetworkMonitor } from './networkMonitor';
import RichTextEditor from './RichTextEditor';
import { secureStore } from './secureStore';
import { createSplashScreen } from './splashScreen';

export function createNativeServices({ apiBaseUrl }) {
    return {
        ...createDeviceServices(),
        apiBaseUrl,
        appState,
        backgroundTasks,
        billing: prepaidCodeBilling,
        clipboard,
        crypto,
        deleteDatabase,
        // The server sees this value, so it is the model and not the name that the user gave the phone.
        deviceName: modelName ?? osName,
        haptics,
        HtmlView,
        keepAwake,
        keyValueStore,
        linking,
        networkMonitor: createNetworkMonitor(),
        openDatabase,
        RichTextEditor,
        secureStore,
        splashScreen: createSplashScreen(),
    };
}
