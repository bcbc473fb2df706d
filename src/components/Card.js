import { View } from 'react-native';

import { makeStyles, radii, spacing } from '~/global/theme';

import Touchable from './Touchable';

export default function Card({ onPress, label, isPadded = true, style, ...viewProps }) {
    const styles = useStyles();
    const cardStyle = [styles.card, isPadded && styles.padded, style];

    return onPress ? (
        <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />
    ) : (
        <View style={cardStyle} {...viewProps} />
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
    padded: { padding: spacing.lg },
}));
