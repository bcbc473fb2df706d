import { View } from 'react-native';

import { makeStyles, radii, spacing, tones, useTheme } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import Icon from './Icon';

export default function StateIcon({ icon, tone = 'accent', style }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { isCompact } = useWindowLayout();
    const { background, foreground } = tones[tone];
    const circleStyle = [styles.circle, isCompact && styles.compactCircle];

    return (
        <View style={[circleStyle, style]}>
            <View style={[circleStyle, { backgroundColor: colors[background] }]}>
                <Icon name={icon} size={isCompact ? 32 : 48} color={foreground} />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    circle: { alignSelf: 'center', padding: spacing.xl, borderRadius: radii.full, backgroundColor: colors.surface },
    compactCircle: { padding: 14 },
}));
