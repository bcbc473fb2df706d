import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '~/global/theme';

import SwitchTrack from './SwitchTrack';
import Touchable from './Touchable';

export default function Switch({ value, onValueChange, label, disabled = false, style }) {
    return (
        <Touchable
            role="switch"
            label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onValueChange(!value)}
            style={[styles.touchTarget, disabled && styles.disabled, style]}
        >
            <SwitchTrack value={value} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    touchTarget: {
        justifyContent: 'center',
        height: sizes.touchTarget,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.card,
    },
    disabled: { opacity: 0.5 },
});
