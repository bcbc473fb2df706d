import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import Card from '~/components/Card';
import Icon from '~/components/Icon';
import { SECURITY_APPEARANCES } from '~/components/mail/SecurityIcon';
import Text from '~/components/Text';
import { getDomain } from '~/global/addresses';
import { formatDateTime } from '~/global/i18n/formatters';
import { spacing, tones } from '~/global/theme';

// Below this width, a label column makes addresses wrap in the middle of a word. They are selectable, so they take no
// zero-width spaces.
const LABEL_COLUMN_MIN_WIDTH = 360;

function DetailRow({ label, children }) {
    const { width, fontScale } = useWindowDimensions();
    const hasLabelColumn = width / fontScale >= LABEL_COLUMN_MIN_WIDTH;

    return (
        <View style={hasLabelColumn && styles.row}>
            <Text
                variant={hasLabelColumn ? 'secondary' : 'caption'}
                color="onSurfaceVariant"
                style={hasLabelColumn && styles.label}
            >
                {label}
            </Text>
            <View style={[styles.values, hasLabelColumn && styles.column]}>{children}</View>
        </View>
    );
}

function MailboxRow({ label, mailboxes }) {
    if (!mailboxes?.length) {
        return null;
    }
    return (
        <DetailRow label={label}>
            {mailboxes.map(({ name, address }, index) => (
                <View key={index}>
                    {Boolean(name) && <Text variant="secondary">{name}</Text>}
                    <Text variant="secondary" color={name ? 'onSurfaceVariant' : 'onSurface'} selectable>
                        {address}
                    </Text>
                </View>
            ))}
        </DetailRow>
    );
}

function SecurityNote({ icon, tone, text }) {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={16} color={tones[tone].foreground} />
            <Text variant="caption" color="onSurfaceVariant" style={styles.column}>
                {text}
            </Text>
        </View>
    );
}

export default function MessageDetails({ message }) {
    const { t } = useTranslation('message');
    const { content, deliveredTo, security } = message;
    const isNamedRecipient = content && [...content.to, ...content.cc].some(({ address }) => address === deliveredTo);
    const isDomainConfirmed = content?.authentication?.dmarc === 'pass';
    const domain = getDomain(message.from.address) || t('details.unknownDomain');

    return (
        <Card style={styles.card}>
            <MailboxRow label={t('details.from')} mailboxes={[message.from]} />
            <MailboxRow label={t('details.replyTo')} mailboxes={content?.replyTo} />
            <MailboxRow label={t('details.to')} mailboxes={content?.to} />
            <MailboxRow label={t('details.cc')} mailboxes={content?.cc} />
            <MailboxRow label={t('details.bcc')} mailboxes={message.bcc} />
            {!message.isOutgoing && !isNamedRecipient && (
                <MailboxRow label={t('details.deliveredTo')} mailboxes={[{ address: deliveredTo }]} />
            )}
            <DetailRow label={t('details.date')}>
                <Text variant="secondary">{formatDateTime(content?.sentAt ?? message.receivedAt)}</Text>
            </DetailRow>
            <Divider style={styles.divider} />
            <SecurityNote {...SECURITY_APPEARANCES[security]} text={t(`security.${security}`)} />
            {message.isSenderVerified && (
                <SecurityNote icon="check-decagram" tone="accent" text={t('details.senderVerified')} />
            )}
            {isDomainConfirmed && (
                <SecurityNote icon="check-circle-outline" tone="accent" text={t('details.domainConfirmed', { domain })} />
            )}
            {content?.authentication && !isDomainConfirmed && (
                <SecurityNote icon="help-circle-outline" tone="neutral" text={t('details.domainUnconfirmed', { domain })} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    label: { width: '22%' },
    column: { flex: 1 },
    values: { gap: spacing.xs },
    divider: { marginVertical: spacing.xs },
});
