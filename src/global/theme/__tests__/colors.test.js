import Color from 'color';
import { MD3LightTheme } from 'react-native-paper';

import { ACCENT_NAMES, createColors, getAvatarColors, tones } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACE_NAMES = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const TEXT_COLOR_NAMES = ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'error'];
const COLOR_PAIRS = [
    ...TEXT_COLOR_NAMES.flatMap(foreground => SURFACE_NAMES.map(background => ({ foreground, background }))),
    ...Object.values(tones),
    { foreground: 'onPrimary', background: 'primary' },
    { foreground: 'onError', background: 'error' },
    { foreground: 'onBubble', background: 'bubble' },
    { foreground: 'onBubbleVariant', background: 'bubble' },
    { foreground: 'inverseOnSurface', background: 'inverseSurface' },
    { foreground: 'inversePrimary', background: 'inverseSurface' },
];

function hasLowContrast(foreground, background) {
    return Color(foreground).contrast(Color(background)) < MIN_TEXT_CONTRAST;
}

describe.each(['dark', 'light'])('%s colour scheme', colorScheme => {
    test.each(ACCENT_NAMES)('text has a contrast of at least 4.5:1 with the %s accent', accentName => {
        const colors = createColors(colorScheme, accentName);

        const failingPairs = COLOR_PAIRS.filter(pair => hasLowContrast(colors[pair.foreground], colors[pair.background]));

        expect(failingPairs).toEqual([]);
    });

    test('avatar initials have a contrast of at least 4.5:1', () => {
        const addresses = Array.from({ length: 2000 }, (_, index) => `user${index}@example.com`);

        const avatarColors = addresses.map(address => getAvatarColors(address, colorScheme === 'dark'));

        expect(avatarColors.filter(({ foreground, background }) => hasLowContrast(foreground, background))).toEqual([]);
    });

    test('every Paper colour is overridden', () => {
        const colors = createColors(colorScheme, 'teal');

        expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
    });
});

test('the avatar colour ignores the letter case of the address', () => {
    expect(getAvatarColors('Mara@Example.com', true)).toEqual(getAvatarColors('mara@example.com', true));
});
