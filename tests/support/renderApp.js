import { render, screen } from '@testing-library/react-native';

import App from '../../App';
import { HtmlView } from '../../dev/fakes/HtmlView';
import RichTextEditor from '../../dev/fakes/RichTextEditor';
import { createUser } from './interactions';

/** Starts the whole app on `device`, which shares its session with the test. Returns the result of `createUser`. */
export async function renderApp(device) {
    // Server events and real timers update the app at any moment, so no `act` scope can contain every update.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    Object.assign(device.services, { HtmlView, RichTextEditor });
    await render(<App services={device.services} />);
    return createUser();
}

/** Ends the app's process and starts it again from the stored data. */
export async function restartApp(device) {
    await screen.unmount();
    await device.session?.close();
    return renderApp(device);
}
