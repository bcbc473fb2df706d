import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { openDirectChat } from '~/store/actions/chat';

import { showChat } from './showChat';

/** Returns the action whose `run(address)` opens the direct chat with `address`, and creates it if necessary. */
export function useDirectChatStart() {
    const dispatch = useDispatch();
    const navigation = useNavigation();

    return useAsyncAction(async address => showChat(navigation, await dispatch(openDirectChat(address))), {
        area: 'contacts',
        showsSnackbar: true,
    });
}
