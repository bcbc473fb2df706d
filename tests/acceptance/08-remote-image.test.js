import { screen } from '@testing-library/react-native';

import { signUpDevice } from '../support/devices';
import { pressButton } from '../support/interactions';
import { receiveExternalMail } from '../support/receivedMail';
import { renderApp } from '../support/renderApp';

const IMAGE_URL = 'https://sender.example/60x30/map.png';
const HTML = `<img src="${IMAGE_URL}" alt="Route map"><img src="https://sender.example/t.gif" width="1" height="1">`;

async function openMailWithImages() {
    const device = await signUpDevice();
    await receiveExternalMail(device, { subject: 'Tickets', html: HTML });
    const getSpy = jest.spyOn(device.session.api, 'get');
    const user = await renderApp(device);
    await pressButton(user, /Tickets/);
    await screen.findByText('2 images blocked');
    const listProxiedUrls = () =>
        getSpy.mock.calls.filter(([path]) => path === '/proxy').map(([, { params }]) => params.url);
    return { user, listProxiedUrls };
}

test('a remote image is blocked when the mail opens', async () => {
    const { listProxiedUrls } = await openMailWithImages();

    expect((await screen.findByTestId('html-view')).props.html).not.toContain('sender.example');
    expect(listProxiedUrls()).toEqual([]);
});

test('"Load via proxy" fetches the image, and not the tracking pixel, from the proxy', async () => {
    const { user, listProxiedUrls } = await openMailWithImages();

    await pressButton(user, 'Load via proxy');

    await screen.findByText('1 tracking pixel blocked');
    expect(listProxiedUrls()).toEqual([IMAGE_URL]);
    expect(screen.getByTestId('html-view').props.html).toContain('<img alt="Route map" src="data:');
});
