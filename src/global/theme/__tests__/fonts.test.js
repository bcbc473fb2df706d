import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fontFamilies } from '../tokens';

const FONT_DIRECTORY = path.resolve(__dirname, '../../../../assets/fonts');

// Inter's `calt` feature draws the "x" of "9x9" as a multiplication sign, which misrepresents an address or a password.
test.each(Object.values(fontFamilies))('%s has no contextual alternates', fontFamily => {
    const fontBytes = readFileSync(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`));

    expect(fontBytes.includes('calt')).toBe(false);
});
