import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import CodeScanner from '~/components/contacts/CodeScanner';
import { useCameraPermission } from '~/components/contacts/useCameraPermission';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import PermissionState from '~/components/PermissionState';
import Screen from '~/components/Screen';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { verifyScannedSafetyCode } from '~/store/actions/contacts';

export default function ScanSafetyCodeScreen({ navigation, route }) {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const permission = useCameraPermission();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const verification = useAsyncAction(
        async scannedText => {
            await dispatch(verifyScannedSafetyCode(route.params.address, scannedText));
            goBackIfFocused(navigation);
        },
        { area: 'contacts' },
    );

    return (
        <Screen>
            <Header title={t('scan.title')} />
            {permission === 'denied' && (
                <PermissionState
                    icon="camera-off-outline"
                    title={t('scan.deniedTitle')}
                    message={t('safetyNumber.cameraDenied')}
                    fallbackLabel={t('safetyNumber.compareInstead')}
                    onFallback={() => navigation.goBack()}
                />
            )}
            {hasCameraFailed && (
                <ErrorState
                    title={t('scan.failedTitle')}
                    message={t('safetyNumber.cameraFailed')}
                    onRetry={() => setHasCameraFailed(false)}
                >
                    <Button variant="text" label={t('safetyNumber.compareInstead')} onPress={() => navigation.goBack()} />
                </ErrorState>
            )}
            {permission === 'granted' && !hasCameraFailed && (
                <View style={styles.content}>
                    <CodeScanner
                        hint={t('safetyNumber.scanHint')}
                        isBusy={verification.isBusy}
                        onScan={verification.run}
                        onError={() => setHasCameraFailed(true)}
                    />
                    {verification.error && (
                        <Banner isInline tone="error" icon="shield-alert-outline" message={verification.errorText} />
                    )}
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
