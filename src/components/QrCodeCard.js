import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { makeStyles, radii, useTheme } from '~/global/theme';

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export default function QrCodeCard({ value, label, size = 200, style }) {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <View accessible role="img" aria-label={label} style={[styles.card, { padding: Math.round(size / 10) }, style]}>
            <QRCode value={value} size={size} color={colors.onLightCard} backgroundColor={colors.lightCard} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: {
        alignSelf: 'center',
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        borderRadius: radii.card,
        backgroundColor: colors.lightCard,
    },
}));
