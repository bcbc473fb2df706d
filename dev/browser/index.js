import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import App from '../../App';
import SelfTestModal from '../phone/selfTest/SelfTestModal';
import { createBrowserServices } from './createBrowserServices';
import { ignoreClicksAfterDrag } from './dragClicks';

function exposeSelfTest(openSelfTest) {
    window.openSelfTest = openSelfTest;
}

async function startPreview() {
    // `apiBaseUrl` is read at run time, so that one export works with a server on any port.
    const response = await fetch('/settings.json');
    const services = createBrowserServices(await response.json());
    // Lets Playwright and the browser console control the stand-ins.
    window.services = services;
    registerRootComponent(() => (
        <>
            <App services={services} />
            <SelfTestModal services={services} onReady={exposeSelfTest} />
        </>
    ));
}

ignoreClicksAfterDrag();
startPreview();
