import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ForwardTargetList from '~/components/chat/ForwardTargetList';
import MessageQuote from '~/components/chat/MessageQuote';
import ConnectionBanner from '~/components/ConnectionBanner';
import { getConversationTitle } from '~/components/groups/conversationText';
import { showChat } from '~/components/groups/showChat';
import Header from '~/components/Header';
import IconButton from '~/components/IconButton';
import PlanBanner from '~/components/PlanBanner';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import { makeStyles, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useBackHandler } from '~/hooks/useBackHandler';
import { forwardMessage } from '~/store/actions/chat';
import { useGetChatMessageQuery } from '~/store/queries/chat';

export default function ForwardMessageScreen({ navigation, route }) {
    const { messageId } = route.params;
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const dispatch = useDispatch();
    const { data: message } = useGetChatMessageQuery(messageId);
    const [searchText, setSearchText] = useState('');
    const [target, setTarget] = useState(null);
    const clearSearch = () => setSearchText('');
    const forwarding = useAsyncAction(
        async () => {
            // The second press of a double tap arrives while the screen is closing.
            if (navigation.isFocused()) {
                await dispatch(forwardMessage(messageId, target.id));
                showChat(navigation, target.id);
            }
        },
        { area: 'chat', showsSnackbar: true },
    );

    useBackHandler(searchText !== '', clearSearch);

    return (
        <Screen avoidsKeyboard>
            <Header title={t('forward.title')} />
            <ConnectionBanner offlineMessage={t('offline')} />
            <PlanBanner area="chat" />
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('search.placeholder')}
                style={styles.search}
            />
            <ForwardTargetList
                searchText={searchText.trim()}
                selectedId={target?.id}
                onSelect={setTarget}
                onClearSearch={clearSearch}
            />
            {target && (
                <View style={styles.footer}>
                    <MessageQuote
                        message={message}
                        title={t('forward.target', { name: getConversationTitle(t, target) })}
                        color="onSurfaceVariant"
                        nameColor="primary"
                        style={styles.quote}
                    />
                    <IconButton
                        icon="send"
                        variant="filled"
                        size={22}
                        label={t('composer.send')}
                        isBusy={forwarding.isBusy}
                        onPress={forwarding.run}
                    />
                </View>
            )}
        </Screen>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
    },
    quote: { flex: 1 },
}));
