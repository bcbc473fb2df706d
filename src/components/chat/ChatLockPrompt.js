import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { unlockChats } from '~/store/actions/chat';

/** Replaces a locked screen. The system prompt opens on focus, and the button repeats it. */
export default function ChatLockPrompt({ isTab }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const promptTexts = { promptMessage: t('lock.prompt'), cancelLabel: t('actions.cancel') };
    const { run: requestUnlock, errorText } = useAsyncAction(() => dispatch(unlockChats(promptTexts)), { area: 'chat' });

    useFocusEffect(
        useCallback(() => {
            requestUnlock();
        }, [requestUnlock]),
    );

    return (
        <Screen isTab={isTab}>
            <Header leading={isTab ? 'menu' : 'back'} title={t('title')} />
            <EmptyState icon="message-lock-outline" title={t('lock.title')} message={errorText ?? t('lock.message')}>
                <Button icon="fingerprint" label={t('lock.unlock')} onPress={requestUnlock} style={styles.button} />
            </EmptyState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: spacing.xxl },
});
