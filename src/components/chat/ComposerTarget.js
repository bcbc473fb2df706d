import { View } from 'react-native';

import Icon from '~/components/Icon';
import IconButton from '~/components/IconButton';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useGetChatMessageQuery } from '~/store/queries/chat';

import MessageQuote from './MessageQuote';

/** The message that the composer replies to or edits. It follows the database, so deleted text does not stay on screen. */
export default function ComposerTarget({ messageId, icon, title, cancelLabel, onCancel }) {
    const styles = useStyles();
    const { data: message } = useGetChatMessageQuery(messageId);

    if (message === undefined) {
        return null;
    }
    return (
        <View style={styles.target}>
            <Icon name={icon} size={20} color="primary" />
            <MessageQuote
                message={message}
                title={title}
                color="onSurfaceVariant"
                nameColor="primary"
                style={styles.quote}
            />
            <IconButton icon="close" size={20} color="onSurfaceVariant" label={cancelLabel} onPress={onCancel} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    target: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: spacing.md,
        marginTop: spacing.xs,
        paddingLeft: 14,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    quote: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
