import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { makeStyles, radii, useTheme } from '~/global/theme';

const BAR_HEIGHT = 6;

/** `progress` runs from 0 to 1; without it the bar is indeterminate. `label` is the accessible name. */
export default function ProgressBar({ progress, label, color = 'primary', style }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const isIndeterminate = !Number.isFinite(progress);

    return (
        <View style={[styles.container, style]}>
            <PaperProgressBar
                aria-label={label}
                indeterminate={isIndeterminate}
                progress={isIndeterminate ? 0 : Math.min(progress, 1)}
                color={colors[color]}
                style={styles.track}
            />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    container: { height: BAR_HEIGHT },
    track: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.outlineVariant },
}));
