import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '~/hooks/useServices';

import { createScreenCapture } from '../../../../dev/fakes/screenCapture';
import { useCaptureProtection } from '../useCaptureProtection';

function renderProtection(screenCapture) {
    const services = { screenCapture };
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    return renderHook(useCaptureProtection, { initialProps: true, wrapper });
}

test.each([
    ['pending', () => new Promise(() => {})],
    ['on', () => Promise.resolve()],
    ['failed', () => Promise.reject(new Error('No key window'))],
])('the status follows the native call: %s', async (expectedStatus, block) => {
    const { result } = await renderProtection({ ...createScreenCapture(), block });

    expect(result.current).toBe(expectedStatus);
});

test('disabling the hook allows capture again', async () => {
    const screenCapture = createScreenCapture();
    const { rerender } = await renderProtection(screenCapture);

    await rerender(false);

    expect(screenCapture.isBlocked()).toBe(false);
});
