import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { useCaptureProtection } from '~/components/files/useCaptureProtection';
import StateIcon from '~/components/StateIcon';
import { makeStyles } from '~/global/theme';
import { useIsVaultConcealedQuery } from '~/store/queries/vault';

/** Keeps the focused vault screen out of screenshots and the app switcher, and covers it while the app is in the background. */
export default function VaultPrivacyCover() {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const { data: isConcealed } = useIsVaultConcealedQuery();
    useCaptureProtection(isFocused);

    if (!isFocused || !isConcealed) {
        return null;
    }
    return (
        <Portal>
            <View style={[StyleSheet.absoluteFill, styles.cover]}>
                <StateIcon icon="lock-outline" />
            </View>
        </Portal>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    cover: { justifyContent: 'center', backgroundColor: colors.background },
}));
