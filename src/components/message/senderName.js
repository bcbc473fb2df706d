export function getSenderName(t, { title, isOutgoing }) {
    return isOutgoing ? t('message:me') : title || t('message:unknownSender');
}

/** The `title` of sent mail names its recipients, not its sender. */
export function getSenderAvatarProps({ from, title, isOutgoing }) {
    return { address: from.address, name: isOutgoing ? from.name : title };
}
