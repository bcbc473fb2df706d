import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Touchable from '~/components/Touchable';
import { radii, sizes, spacing, useTheme } from '~/global/theme';

export default function PlayButton({ isPlaying, bubbleColors, ...touchableProps }) {
    const { t } = useTranslation('media');
    const { colors } = useTheme();

    return (
        <Touchable label={t(isPlaying ? 'voice.pause' : 'voice.play')} style={styles.button} {...touchableProps}>
            <View style={[styles.circle, { backgroundColor: colors[bubbleColors.accent] }]}>
                <Icon name={isPlaying ? 'pause' : 'play'} size={26} color={bubbleColors.onAccent} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.full },
    circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
