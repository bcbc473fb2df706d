import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import CountBadge from '~/components/CountBadge';
import IconButton from '~/components/IconButton';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useCountUnreadMessagesQuery } from '~/store/queries/chat';

export default function JumpToLatestButton({ conversationId, onPress }) {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const { data: unreadCount } = useCountUnreadMessagesQuery(conversationId);

    return (
        <View style={styles.container}>
            <IconButton icon="chevron-down" variant="surface" label={t('timeline.jumpToLatest')} onPress={onPress} />
            <CountBadge count={unreadCount} style={styles.badge} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        right: spacing.md,
        bottom: spacing.md,
        borderRadius: radii.full,
        boxShadow: `0 2px 10px ${colors.dropShadow}`,
    },
    badge: { position: 'absolute', top: -spacing.sm, right: 0, pointerEvents: 'none' },
}));
