import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import ErrorState from '~/components/ErrorState';
import { useCaptureProtection } from '~/components/files/useCaptureProtection';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { useGetChatLockStateQuery } from '~/store/queries/chat';

import ChatLockPrompt from './ChatLockPrompt';

/** Keeps the focused screen out of the app switcher, and covers it and its sheets while `isConcealed`. */
function ChatPrivacyCover({ isConcealed }) {
    const isFocused = useIsFocused();
    useCaptureProtection(isFocused);

    return (
        isFocused &&
        isConcealed && (
            <Portal>
                <Screen style={StyleSheet.absoluteFill} />
            </Portal>
        )
    );
}

/** Returns a screen that does not mount `ProtectedScreen` while the messenger is locked. */
export function withChatLock(ProtectedScreen, { isTab = false } = {}) {
    return function LockableScreen(screenProps) {
        const { t } = useTranslation('chat');
        const { data: lockState, error, refetch } = useGetChatLockStateQuery();

        // After a failed query, `lockState` is the previous result, which can be `unlocked` although the lock has engaged.
        if (error) {
            return (
                <Screen isTab={isTab}>
                    <Header leading={isTab ? 'menu' : 'back'} title={t('title')} />
                    <ErrorState error={error} onRetry={refetch} />
                </Screen>
            );
        }
        if (!lockState) {
            return <Screen isTab={isTab} />;
        }
        if (lockState === 'locked') {
            return <ChatLockPrompt isTab={isTab} />;
        }
        return (
            <>
                <ProtectedScreen {...screenProps} />
                {lockState !== 'off' && <ChatPrivacyCover isConcealed={lockState === 'concealed'} />}
            </>
        );
    };
}
