import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** `fireEvent` also awaits the handler's result, which stays pending while the handler waits for a confirmation. */
function fireWithoutResult(fire) {
    return act(async () => {
        fire();
        await waitForNextTask();
    });
}

/**
 * Returns a `userEvent` instance whose `press` and `longPress` do not depend on the clock. The library's own hold the
 * touch for real time, so a slow render turns a press into a long press.
 */
export function createUser() {
    return {
        ...userEvent.setup(),
        press: element => fireWithoutResult(() => fireEvent.press(element)),
        longPress: element => fireWithoutResult(() => fireEvent(element, 'longPress')),
    };
}

/** Waits until the button named `name` is neither busy nor disabled, and presses it. */
export async function pressButton(user, name) {
    await user.press(await screen.findByRole('button', { name, busy: false, disabled: false }));
}

export async function pressTab(user, name) {
    await user.press(await screen.findByRole('tab', { name }));
}

export async function pressDrawerEntry(user, name) {
    await pressButton(user, 'Open menu');
    // The drawer reveals its content to screen readers through animated props, which Jest does not apply.
    await user.press(await screen.findByRole('button', { name, includeHiddenElements: true }));
}

/** Replaces the text of each field that a key of `textByLabel` names. */
export async function fillFields(user, textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await user.paste(await screen.findByLabelText(label), text);
    }
}
