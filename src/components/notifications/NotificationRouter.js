import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useServices } from '~/hooks/useServices';
import { setVisibleRoute } from '~/store/actions/notifications';

/** A push keeps the screens that are open, such as a half-written mail. */
function openTarget(navigation, { type, mailId, conversationId }) {
    const currentRoute = navigation.getCurrentRoute();
    const isChatOpen = currentRoute?.name === 'Chat' && currentRoute.params.conversationId === conversationId;
    if (type === 'mail') {
        navigation.dispatch(StackActions.push('Message', { mailId }));
    } else if (type === 'chat' && !isChatOpen) {
        navigation.dispatch(StackActions.push('Chat', { conversationId }));
    }
}

/** Opens the screen of a pressed notification, and reports which screen is in front. */
export default function NotificationRouter() {
    const { notifications } = useServices();
    const dispatch = useDispatch();
    // Outside a screen, this is the navigation container.
    const navigation = useNavigation();

    useEffect(() => notifications.subscribe(target => openTarget(navigation, target)), [notifications, navigation]);
    useEffect(() => {
        const reportRoute = () => dispatch(setVisibleRoute(navigation.getCurrentRoute()));
        reportRoute();
        return navigation.addListener('state', reportRoute);
    }, [dispatch, navigation]);

    return null;
}
