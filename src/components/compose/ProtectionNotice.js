import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import { SECURITY_APPEARANCES } from '~/components/mail/SecurityIcon';
import Text from '~/components/Text';
import { isValidAddress, removeAddressTag } from '~/global/addresses';
import { commitAllTypedText } from '~/global/compose/draft';
import { listAddresses, listRecipients } from '~/global/compose/recipients';
import { spacing } from '~/global/theme';

/** Shows how the mail would be protected if it were sent now, so an address that is still being typed counts too. */
function ProtectionNotice({ getRecipientStatus, ...recipientFields }) {
    const { t } = useTranslation('compose');
    const fields = commitAllTypedText(recipientFields);
    const addresses = listAddresses(listRecipients(fields)).filter(isValidAddress);
    if (addresses.length === 0) {
        return null;
    }
    const isExternal = address => getRecipientStatus(address) === 'external';
    const externalCount = addresses.filter(isExternal).length;
    const hasVisibleExternal = listAddresses([...fields.to, ...fields.cc]).some(isExternal);
    // The copies of internal recipients are marked "Standard", which implies a Bcc if they show no external address.
    const revealsBcc = externalCount > 0 && externalCount < addresses.length && !hasVisibleExternal;
    const security = externalCount > 0 ? 'standard' : 'endToEnd';
    const { icon, tone } = SECURITY_APPEARANCES[security];

    return (
        <View style={styles.notice}>
            <View style={styles.row}>
                <Badge icon={icon} tone={tone} label={t(`mail:security.${security}`)} />
                <Text variant="caption" color="onSurfaceVariant" aria-live="polite" style={styles.explanation}>
                    {t(`protection.${security}`, { count: externalCount })}
                    {revealsBcc && ` ${t('protection.externalBcc')}`}
                </Text>
            </View>
            <KeyChangeNotice addresses={[...new Set(addresses.map(removeAddressTag))]} />
        </View>
    );
}

export default memo(ProtectionNotice);

const styles = StyleSheet.create({
    notice: { gap: spacing.sm, paddingTop: 14 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg },
    explanation: { flex: 1 },
});
