import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Text from '~/components/Text';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { makeStyles, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { acceptChatRequest, declineChatRequest } from '~/store/actions/chat';

import { useDeleteChat } from './useDeleteChat';

export default function RequestBar({ conversation }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { id, type, requester } = conversation;
    const name = requester?.displayName ?? t('requests.unknownRequester');

    async function confirmBlock() {
        const isConfirmed = await confirm({
            title: t('requests.blockTitle', { name }),
            message: t(`requests.blockMessage.${type}`),
            confirmLabel: t('requests.block'),
        });
        if (isConfirmed) {
            await dispatch(declineChatRequest(id, { blocksRequester: true }));
            goBackIfFocused(navigation);
        }
    }

    const acceptance = useAsyncAction(() => dispatch(acceptChatRequest(id)), { showsSnackbar: true });
    const blocking = useAsyncAction(confirmBlock, { showsSnackbar: true });
    const deletion = useDeleteChat(conversation, () => goBackIfFocused(navigation));

    return (
        <View style={styles.bar}>
            <Text variant="secondary" color="onSurfaceVariant" align="center">
                {t(`requests.${type}`, { name })}
            </Text>
            <View style={styles.buttons}>
                {requester && (
                    <Button
                        variant="dangerText"
                        size="small"
                        label={t('requests.block')}
                        isBusy={blocking.isBusy}
                        onPress={blocking.run}
                        style={styles.button}
                    />
                )}
                <Button
                    variant="secondary"
                    size="small"
                    label={t('actions.delete')}
                    isBusy={deletion.isBusy}
                    onPress={deletion.run}
                    style={styles.button}
                />
                <Button size="small" label={t('requests.accept')} onPress={acceptance.run} style={styles.button} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: {
        gap: spacing.md,
        marginTop: spacing.sm,
        padding: spacing.lg,
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
}));
