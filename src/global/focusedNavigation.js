// `goBack` and `replace` act on the top screen, which is another one if the user has left during an awaited operation.

export function goBackIfFocused(navigation) {
    if (navigation.isFocused()) {
        navigation.goBack();
    }
}

export function replaceIfFocused(navigation, routeName, params) {
    if (navigation.isFocused()) {
        navigation.replace(routeName, params);
    }
}
