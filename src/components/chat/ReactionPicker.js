import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { REACTION_EMOJIS } from '~/global/chat/reactions';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

/** Calls `onChange(emoji)`, with an empty string when the user presses their current reaction. */
export default function ReactionPicker({ reactions, onChange }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const ownEmoji = reactions.find(({ people }) => people.some(person => person.isSelf))?.emoji;

    return (
        <View style={styles.picker}>
            {REACTION_EMOJIS.map(emoji => (
                <Touchable
                    key={emoji}
                    label={t(emoji === ownEmoji ? 'message.removeReaction' : 'message.react', { emoji })}
                    onPress={() => onChange(emoji === ownEmoji ? '' : emoji)}
                    style={[styles.option, emoji === ownEmoji && styles.selectedOption]}
                >
                    <Text allowFontScaling={false} style={styles.emoji}>
                        {emoji}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    picker: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginHorizontal: spacing.lg,
        marginTop: spacing.xs,
        marginBottom: spacing.md,
        borderRadius: radii.full,
        backgroundColor: colors.surfaceVariant,
    },
    option: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.full,
    },
    selectedOption: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    emoji: { fontSize: 24, lineHeight: 32 },
}));
