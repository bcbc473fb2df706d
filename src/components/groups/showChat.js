/** Opens a chat directly above the tabs, so that Back skips the screens that led to it. */
export function showChat(navigation, conversationId) {
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [homeRoute, { name: 'Chat', params: { conversationId } }] });
}
