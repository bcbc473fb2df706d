const MAX_CLICK_DISTANCE = 16;

/** A phone cancels a press when a swipe starts. A browser sends a click after a mouse drag, which would open a swiped row. */
export function ignoreClicksAfterDrag() {
    let pressEvent = null;

    function handleClick(event) {
        // `detail` is 0 for a click from the keyboard or a script.
        const isFromPointer = pressEvent && event.detail > 0;
        if (isFromPointer && Math.abs(event.clientX - pressEvent.clientX) > MAX_CLICK_DISTANCE) {
            event.stopPropagation();
        }
    }

    window.addEventListener('pointerdown', event => (pressEvent = event), { capture: true });
    window.addEventListener('click', handleClick, { capture: true });
}
