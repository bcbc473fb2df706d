import { render, screen, userEvent } from '@testing-library/react-native';

import App from '../../App';
import { HtmlView } from '../../dev/fakes/HtmlView';
import RichTextEditor from '../../dev/fakes/RichTextEditor';

/** Starts the whole app on `device`, which shares its session with the test. Returns a `userEvent` instance. */
export async function renderApp(device) {
    Object.assign(device.services, { HtmlView, RichTextEditor });
    await render(<App services={device.services} />);
    return userEvent.setup();
}

/** Ends the app's process and starts it again from the stored data. */
export async function restartApp(device) {
    await screen.unmount();
    await device.session?.close();
    return renderApp(device);
}
