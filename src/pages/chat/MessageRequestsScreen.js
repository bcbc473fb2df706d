import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import ChatList from '~/components/chat/ChatList';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { useListChatsQuery } from '~/store/queries/chat';

/** Lists the pending requests, and closes when none remains. */
export default function MessageRequestsScreen({ navigation }) {
    const { t } = useTranslation('chat');
    const isFocused = useIsFocused();
    const { data: list, error, refetch } = useListChatsQuery();
    const isEmpty = list?.requests.length === 0;

    useEffect(() => {
        if (isEmpty && isFocused) {
            navigation.goBack();
        }
    }, [isEmpty, isFocused, navigation]);

    return (
        <Screen>
            <Header title={t('requests.title')} />
            <Banner icon="eye-off-outline" message={t('requests.note')} />
            {error ? <ErrorState error={error} onRetry={refetch} /> : list && <ChatList chats={list.requests} />}
        </Screen>
    );
}
