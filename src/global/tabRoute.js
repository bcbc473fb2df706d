/** Returns the arguments of `navigation.navigate` that return to the bottom tab `tabName` from any screen. */
export function getTabRoute(tabName, params) {
    return ['Home', { screen: 'Tabs', params: { screen: tabName, params } }, { pop: true }];
}
