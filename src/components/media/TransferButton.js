import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { getTransferText } from '~/components/files/transferText';
import IconButton from '~/components/IconButton';
import { sizes, useTheme } from '~/global/theme';

const CENTER = sizes.touchTarget / 2;
const RADIUS = 18;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: 3, strokeLinecap: 'round' };

/** A Cancel button inside a ring that shows the progress of `transfer`. */
export default function TransferButton({ transfer, color, onCancel, style }) {
    const { t } = useTranslation('media');
    const stroke = useTheme().colors[color];
    const { direction, progress } = transfer;

    return (
        <View style={style}>
            <View style={styles.ring}>
                <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
                    <Circle {...RING_PROPS} stroke={stroke} opacity={0.25} />
                    <Circle {...RING_PROPS} stroke={stroke} strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]} />
                </Svg>
            </View>
            <IconButton
                icon="close"
                size={20}
                color={color}
                label={t(`cancelTransfer.${direction}`)}
                accessibilityHint={getTransferText(t, transfer)}
                onPress={onCancel}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
