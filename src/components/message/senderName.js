export function getSenderName(t, { from, contactName, isOutgoing }) {
    return isOutgoing ? t('message:me') : contactName || from.name || from.address || t('message:unknownSender');
}
