import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import Card from '~/components/Card';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

function describeState(t, { blockedCount, trackerCount, error }) {
    if (blockedCount === 0) {
        return {
            title: t('images.trackersBlocked', { count: trackerCount }),
            detail: t('images.trackersExplained', { count: trackerCount }),
        };
    }
    if (error) {
        const detail = error.status === null ? t('images.offline') : t('images.unavailable', { count: blockedCount });
        return { title: t('images.failed', { count: blockedCount }), detail };
    }
    return {
        title: t('images.blocked', { count: blockedCount + trackerCount }),
        detail: trackerCount > 0 ? t('images.trackerShare', { count: trackerCount }) : t('images.proxyExplained'),
    };
}

/** `blockedCount` counts the remote images that can still be loaded; tracking pixels never can. */
export default function RemoteImagesNotice({ blockedCount, trackerCount, isLoading, error, onLoad }) {
    const { t } = useTranslation('message');

    if (blockedCount + trackerCount === 0) {
        return null;
    }
    const { title, detail } = describeState(t, { blockedCount, trackerCount, error });

    return (
        <Card isPadded={false} style={styles.card}>
            <View style={styles.summary}>
                <Icon
                    name={error ? 'image-broken-variant' : 'shield-check'}
                    color={error ? 'warning' : 'primary'}
                    size={20}
                />
                <View style={styles.texts} aria-live="polite">
                    <Text variant="secondary" weight="semibold">
                        {title}
                    </Text>
                    <Text variant="caption" color="onSurfaceVariant">
                        {detail}
                    </Text>
                </View>
            </View>
            {blockedCount > 0 && (
                <Button
                    variant="tonal"
                    size="small"
                    label={error ? t('actions.retry') : t('images.load')}
                    isBusy={isLoading}
                    onPress={onLoad}
                    style={styles.button}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 14,
        paddingVertical: 10,
    },
    // The summary takes the free space of a shared row, so the button grows only when it wraps to its own.
    summary: { flexDirection: 'row', alignItems: 'center', flexGrow: 100, flexBasis: 156, gap: spacing.md },
    texts: { flex: 1 },
    button: { flexGrow: 1 },
});
