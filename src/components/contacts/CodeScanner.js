import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useServices } from '~/hooks/useServices';

const REPEAT_INTERVAL_MS = 3000;

/** A camera viewfinder. A code that stays in view is reported once per `REPEAT_INTERVAL_MS`, not once per frame. */
export default function CodeScanner({ hint, isBusy, onScan, onError }) {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const { CameraPreview, haptics } = useServices();
    const lastScanRef = useRef(null);

    function handleCodeScanned(text) {
        const lastScan = lastScanRef.current;
        const isRepeat = lastScan?.text === text && Date.now() - lastScan.scannedAt < REPEAT_INTERVAL_MS;
        if (!isBusy && !isRepeat) {
            lastScanRef.current = { text, scannedAt: Date.now() };
            haptics.playImpact();
            onScan(text);
        }
    }

    return (
        <View style={styles.scanner}>
            <CameraPreview
                style={StyleSheet.absoluteFill}
                isActive={isFocused}
                onCodeScanned={handleCodeScanned}
                onError={onError}
            />
            <View style={styles.target}>{isBusy && <Spinner color="onMedia" />}</View>
            <View style={styles.hint}>
                <Text variant="secondary" color="onMedia" align="center">
                    {hint}
                </Text>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scanner: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
        marginBottom: spacing.sm,
        padding: spacing.lg,
        overflow: 'hidden',
        borderRadius: radii.sheet,
        backgroundColor: colors.mediaBackground,
    },
    target: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 220,
        height: 220,
        borderWidth: 3,
        borderColor: colors.onMedia,
        borderRadius: radii.sheet,
    },
    hint: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.mediaScrim,
    },
}));
