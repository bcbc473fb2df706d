// Longer than every long-press delay in the app.
const HOLD_DURATION_MS = 600;

export async function longPress(locator) {
    const page = locator.page();
    await locator.hover();
    await page.mouse.down();
    // The page runs its timers in order, so this one follows the long-press timer however busy the page is.
    await page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), HOLD_DURATION_MS);
    await page.mouse.up();
}

/** Drags from the center of `locator` by `distance` pixels: to the right if positive, to the left if negative. */
export async function swipeHorizontally(locator, distance) {
    const { mouse } = locator.page();
    // `hover` waits until the element has stopped moving.
    await locator.hover();
    await mouse.down();
    const { x, y, width, height } = await locator.boundingBox();
    await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await mouse.up();
}
