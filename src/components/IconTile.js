import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme } from '~/global/theme';

import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 44, style }) {
    const { colors } = useTheme();
    const { background, foreground } = tones[tone];

    return (
        <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }, style]}>
            <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
