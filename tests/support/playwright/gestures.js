import { expect } from '@playwright/test';

// Longer than every long-press delay in the app.
const HOLD_DURATION_MS = 600;
// Longer than a screen transition.
const STABLE_DURATION_MS = 300;

/** The page runs its timers in order, so this one follows every earlier, shorter timer however busy the page is. */
function waitForPageTimer(page, delayMs) {
    return page.evaluate(durationMs => new Promise(resolve => setTimeout(resolve, durationMs)), delayMs);
}

/** Playwright compares only two frames, which are also equal while a JavaScript-driven transition stalls. */
export async function getStableCenter(locator) {
    await locator.hover();
    let box;
    await expect(async () => {
        box = await locator.boundingBox();
        await waitForPageTimer(locator.page(), STABLE_DURATION_MS);
        expect(await locator.boundingBox()).toMatchObject(box);
    }).toPass();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function longPress(locator) {
    const page = locator.page();
    const { x, y } = await getStableCenter(locator);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await waitForPageTimer(page, HOLD_DURATION_MS);
    await page.mouse.up();
}

/** Drags from the center of `locator` by `distance` pixels: to the right if positive, to the left if negative. */
export async function startSwipe(locator, distance) {
    const { mouse } = locator.page();
    const { x, y } = await getStableCenter(locator);
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x + distance, y, { steps: 10 });
}

export async function swipeHorizontally(locator, distance) {
    await startSwipe(locator, distance);
    await locator.page().mouse.up();
}
