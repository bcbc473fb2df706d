import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, spacing } from '~/global/theme';

/** The reactions on a bubble's lower edge. The user's own has the accent colour. */
export default function ReactionChips({ reactions, onPress }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();

    return (
        <View style={styles.chips}>
            {reactions.map(({ emoji, people }) => {
                const isOwn = people.some(person => person.isSelf);
                return (
                    <Touchable
                        key={emoji}
                        label={t('message.reactionCount', { emoji, count: people.length })}
                        hitSlop={spacing.md}
                        onPress={onPress}
                        style={[styles.chip, isOwn && styles.ownChip]}
                    >
                        <Text variant="caption" weight="semibold" color={isOwn ? 'primary' : 'onSurfaceVariant'}>
                            {emoji} {people.length}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -7, paddingHorizontal: 10 },
    chip: {
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderWidth: 2,
        borderColor: colors.background,
        borderRadius: radii.full,
        backgroundColor: colors.surfaceVariant,
    },
    ownChip: { backgroundColor: colors.primaryContainer },
}));
