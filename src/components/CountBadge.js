import { View } from 'react-native';

import { formatCount } from '~/global/i18n/formatters';
import { makeStyles, maxFontScales, radii } from '~/global/theme';

import Text from './Text';

export default function CountBadge({ count, isMuted = false, style }) {
    const styles = useStyles();

    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, isMuted && styles.mutedBadge, style]}>
            <Text
                variant="caption"
                weight="bold"
                color={isMuted ? 'onSurfaceVariant' : 'onPrimary'}
                maxFontSizeMultiplier={maxFontScales.bar}
            >
                {formatCount(count)}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    badge: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        borderRadius: radii.full,
        backgroundColor: colors.primary,
    },
    mutedBadge: { backgroundColor: colors.surfaceVariant },
}));
