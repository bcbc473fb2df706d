import { render } from '@testing-library/react-native';
import Video from 'react-native-video';

import MediaPlayer from '../MediaPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

test.each([
    ['a paused player leaves the audio session to the recorder', true],
    ['a playing player manages the audio session', false],
])('%s', async (title, isPaused) => {
    await render(<MediaPlayer uri="file:///voice.m4a" isPaused={isPaused} />);

    expect(Video.mock.lastCall[0].disableAudioSessionManagement).toBe(isPaused);
});
