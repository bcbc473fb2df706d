import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import Card from '~/components/Card';
import Icon from '~/components/Icon';
import IconButton from '~/components/IconButton';
import Switch from '~/components/Switch';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { formatTimeLeft } from '~/global/i18n/formatters';
import { radii, sizes, spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';

import { useAliasActions } from './useAliasActions';

export default function AliasCard({ alias, onMenuPress }) {
    const { t } = useTranslation('aliases');
    const copyText = useCopyText();
    const { setActive } = useAliasActions();
    const isActive = alias.state === 'active';
    const name = alias.label || alias.address;
    const textColor = isActive ? 'onSurface' : 'onSurfaceVariant';

    return (
        <Card isPadded={false} style={styles.card}>
            <Touchable
                label={t('card.copy', { address: alias.address })}
                onPress={() => copyText(alias.address, t('results.copied'))}
                style={styles.copyArea}
            >
                <Text
                    weight="semibold"
                    color={alias.label ? textColor : 'onSurfaceVariant'}
                    numberOfLines={1}
                    style={styles.label}
                >
                    {alias.label || t('card.noLabel')}
                </Text>
                <View style={styles.addressRow}>
                    <Text variant="secondary" color={textColor} style={styles.address}>
                        {alias.address}
                    </Text>
                    <Icon name="content-copy" size={16} color={isActive ? 'primary' : 'onSurfaceVariant'} />
                </View>
            </Touchable>
            <Switch
                label={t('card.switch', { name })}
                value={isActive}
                onValueChange={value => setActive(alias, value)}
                style={styles.switch}
            />
            <View style={styles.status}>
                <Badge label={t(`card.${alias.state}`)} tone={isActive ? 'accent' : 'neutral'} />
                {alias.disablesAt && (
                    <Badge icon="timer-outline" label={t('card.timeLeft', { time: formatTimeLeft(alias.disablesAt) })} />
                )}
                {alias.isQueued && <Badge icon="clock-outline" label={t('states.queued')} />}
                <Text variant="caption" color="onSurfaceVariant" style={styles.count}>
                    {t('card.received', { count: alias.receivedCount })}
                </Text>
            </View>
            <IconButton
                icon="dots-horizontal"
                size={20}
                color="onSurfaceVariant"
                label={t('card.options', { name })}
                onPress={() => onMenuPress(alias)}
                style={styles.menuButton}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: 10 },
    copyArea: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm, borderRadius: radii.card },
    label: { marginRight: sizes.touchTarget + spacing.sm, textAlign: 'left' },
    addressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    address: { flexShrink: 1 },
    switch: { position: 'absolute', top: spacing.xs, right: spacing.md },
    status: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: sizes.touchTarget,
        paddingBottom: 14,
    },
    count: { paddingVertical: spacing.xs },
    menuButton: { position: 'absolute', right: 2, bottom: 2 },
});
