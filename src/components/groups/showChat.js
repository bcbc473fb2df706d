/** Opens a chat directly above the tabs, so that Back skips the screens that led to it. Does nothing if the user has left. */
export function showChat(navigation, conversationId) {
    if (!navigation.isFocused()) {
        return;
    }
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [homeRoute, { name: 'Chat', params: { conversationId } }] });
}
