import path from 'node:path';
import { expect, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../../dev/environment/settings';
import { listInaccessibleControls } from './accessibility';

// The last entries are the defaults, so a capture leaves the page as it found it.
const VIEWPORTS = [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['light', 'dark'];
// Bounds the wait on a screen with an endless animation.
const MAX_CAPTURE_COUNT = 8;

function waitForNextPaint() {
    return new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** A phone has no hover state. A pointer with its button down stays, because a move would change the gesture. */
async function clearHoverState(page) {
    const isButtonDown = await page.evaluate(() => document.documentElement.matches(':active'));
    if (!isButtonDown) {
        await page.mouse.move(-1, -1);
    }
}

/** Captures until two consecutive images are equal, which means that transitions have ended. */
async function saveStableScreenshot(page, filePath) {
    let previousImage;
    for (let captureIndex = 0; captureIndex < MAX_CAPTURE_COUNT; captureIndex += 1) {
        await page.evaluate(waitForNextPaint);
        const image = await page.screenshot({ path: filePath, animations: 'disabled' });
        if (previousImage?.equals(image)) {
            return;
        }
        previousImage = image;
    }
}

/**
 * Saves `screenshots/<spec file name>/<name>-<theme>-<width>.png` in both themes and sizes.
 * The locator `scrollTarget` is scrolled into view at each size.
 * A control without an accessible role or name fails the test, but does not stop it.
 */
export async function captureScreen(page, name, { scrollTarget } = {}) {
    expect.soft(await listInaccessibleControls(page), `Controls of ${name}`).toEqual([]);
    const directory = path.join(PROJECT_DIRECTORY, 'screenshots', path.basename(test.info().file, '.spec.js'));
    await clearHoverState(page);
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await scrollTarget?.scrollIntoViewIfNeeded();
        for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await saveStableScreenshot(page, path.join(directory, `${name}-${colorScheme}-${viewport.width}.png`));
        }
    }
}
