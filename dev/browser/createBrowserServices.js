import { appState } from '~/platform/appState';

import { createFakeBilling } from '../fakes/billing';
import { noOpServices } from '../fakes/noOpServices';
import { crypto } from './crypto';
import { createDatabaseServices } from './database';
import { createDeviceServices } from './deviceServices';
import { HtmlView } from './HtmlView';
import RichTextEditor from './RichTextEditor';
import { createBrowserStore } from './storage';
import { clipboard, linking, networkMonitor } from './system';

export function createBrowserServices({ apiBaseUrl }) {
    return {
        ...noOpServices,
        ...createDatabaseServices(),
        ...createDeviceServices(),
        apiBaseUrl,
        appState,
        billing: createFakeBilling(),
        clipboard,
        crypto,
        deviceName: 'Browser preview',
        HtmlView,
        keyValueStore: createBrowserStore('key-value-store'),
        linking,
        networkMonitor,
        RichTextEditor,
        secureStore: createBrowserStore('secure-store'),
    };
}
