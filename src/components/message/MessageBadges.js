import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import IconTile from '~/components/IconTile';
import { SECURITY_APPEARANCES } from '~/components/mail/SecurityIcon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { radii, spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetAliasesQuery } from '~/store/queries/aliases';

export default function MessageBadges({ message }) {
    const { t } = useTranslation('message');
    const { data: aliases } = useGetAliasesQuery();
    const sheet = useDisclosure();
    const { icon, tone } = SECURITY_APPEARANCES[message.security];
    const securityLabel = t(`mail:security.${message.security}`);
    const alias = aliases?.find(({ id }) => id === message.aliasId);
    const aliasLabel = alias ? alias.label || alias.address : t('deletedAlias');

    return (
        <View style={styles.row}>
            <Touchable
                label={securityLabel}
                accessibilityHint={t('security.hint')}
                hitSlop={spacing.md}
                onPress={sheet.open}
                style={styles.securityButton}
            >
                <Badge icon={icon} tone={tone} label={securityLabel} />
            </Touchable>
            {Boolean(aliases && message.aliasId) && (
                <Badge icon="shield-account-outline" label={aliasLabel} style={styles.aliasBadge} />
            )}
            <BottomSheet isVisible={sheet.isVisible} onClose={sheet.close}>
                <View style={styles.explanation}>
                    <IconTile icon={icon} tone={tone} size={56} />
                    <Text variant="title" align="center" role="heading">
                        {securityLabel}
                    </Text>
                    <Text color="onSurfaceVariant" align="center">
                        {t(`security.${message.security}`)}
                    </Text>
                </View>
                <Button variant="secondary" label={t('actions.done')} onPress={sheet.close} />
            </BottomSheet>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    securityButton: { maxWidth: '100%', borderRadius: radii.badge },
    aliasBadge: { maxWidth: '100%' },
    explanation: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
