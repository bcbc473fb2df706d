const CONTROL_ROLES = 'button|checkbox|combobox|link|menuitem|radio|searchbox|slider|switch|tab|textbox';
// An ARIA snapshot writes a node as `- role "name"`, and omits the quoted part when the name is empty.
const UNNAMED_CONTROL_PATTERN = new RegExp(`^ *- '?(${CONTROL_ROLES})\\b(?! ["/]).*`, 'gm');
// react-native-web makes every pressable focusable.
const ROLELESS_CONTROL_SELECTOR = ':is(div, span)[tabindex="0"]:not([role], [aria-hidden="true"], [aria-hidden="true"] *)';

/** Resolves to a description of each visible control that lacks an accessible role or name. */
export async function listInaccessibleControls(page) {
    const snapshot = await page.locator('body').ariaSnapshot();
    const unnamedControls = snapshot.match(UNNAMED_CONTROL_PATTERN) ?? [];
    const rolelessControls = await page
        .locator(ROLELESS_CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(elements => elements.map(element => element.ariaLabel || element.innerText || element.outerHTML));

    return [
        ...unnamedControls.map(description => `No name: ${description.trim()}`),
        ...rolelessControls.map(description => `No role: ${description}`),
    ];
}
