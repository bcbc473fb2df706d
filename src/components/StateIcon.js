import { View } from 'react-native';

import { makeStyles, radii, spacing, tones, useTheme } from '~/global/theme';

import Icon from './Icon';

export default function StateIcon({ icon, tone = 'accent', style }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { background, foreground } = tones[tone];

    return (
        <View style={[styles.outerCircle, style]}>
            <View style={[styles.innerCircle, { backgroundColor: colors[background] }]}>
                <Icon name={icon} size={48} color={foreground} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    outerCircle: { alignSelf: 'center', padding: spacing.xl, borderRadius: radii.full, backgroundColor: colors.surface },
    innerCircle: { alignItems: 'center', justifyContent: 'center', width: 100, height: 100, borderRadius: radii.full },
}));
