import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import { getConversationTitle } from '~/components/groups/conversationText';
import Text from '~/components/Text';
import { makeStyles, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { acceptChatRequest, deleteChat } from '~/store/actions/chat';
import { blockAddress } from '~/store/actions/contacts';

import { useDeleteChat } from './useDeleteChat';

export default function RequestBar({ conversation }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { id, type, peer } = conversation;
    const name = peer?.address ?? getConversationTitle(t, conversation);

    async function confirmBlock() {
        const texts = { title: t('requests.blockTitle', { name: peer.displayName }), message: t('requests.blockMessage') };
        if (await confirm({ ...texts, confirmLabel: t('requests.block') })) {
            await dispatch(blockAddress(peer.address));
            await dispatch(deleteChat(id));
            navigation.goBack();
        }
    }

    const acceptance = useAsyncAction(() => dispatch(acceptChatRequest(id)), { showsSnackbar: true });
    const blocking = useAsyncAction(confirmBlock, { showsSnackbar: true });
    const deletion = useDeleteChat(conversation, navigation.goBack);

    return (
        <View style={styles.bar}>
            <Text variant="secondary" color="onSurfaceVariant" align="center">
                {t(`requests.${type}`, { name })}
            </Text>
            <View style={styles.buttons}>
                {peer && (
                    <Button
                        variant="dangerText"
                        size="small"
                        label={t('requests.block')}
                        onPress={blocking.run}
                        style={styles.button}
                    />
                )}
                <Button
                    variant="secondary"
                    size="small"
                    label={t('actions.delete')}
                    onPress={deletion.run}
                    style={styles.button}
                />
                <Button size="small" label={t('requests.accept')} onPress={acceptance.run} style={styles.button} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: { gap: spacing.md, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
}));
