// Another user's device writes the content JSON, so no field can be assumed to be present or to have its type.

function readString(value) {
    return typeof value === 'string' ? value : '';
}

function readOptionalString(value) {
    return readString(value) || null;
}

function readList(value, readItem) {
    return Array.isArray(value) ? value.map(readItem) : [];
}

function readPerson(value) {
    return { name: readString(value?.name), address: readString(value?.address) };
}

function readAttachment(value) {
    return {
        fileName: readString(value?.fileName),
        contentType: readString(value?.contentType),
        contentId: readOptionalString(value?.contentId),
        sizeBytes: Number.isSafeInteger(value?.sizeBytes) ? Math.max(value.sizeBytes, 0) : 0,
        storageKey: readString(value?.storageKey),
        fileKey: readString(value?.fileKey),
        ciphertextSha256: readString(value?.ciphertextSha256),
    };
}

function readTimestamp(value, defaultTimestamp) {
    return Number.isNaN(Date.parse(readString(value))) ? defaultTimestamp : value;
}

/** Returns the content of the mail `entity` with every field present and of its documented type. */
export function normalizeMailContent(content, entity) {
    // Only the gateway reports these fields. In end-to-end mail they would be the sender's own claims.
    const gatewayFields = entity.origin === 'external' ? content : null;
    return {
        from: readPerson(content?.from),
        to: readList(content?.to, readPerson),
        cc: readList(content?.cc, readPerson),
        replyTo: readList(content?.replyTo, readPerson),
        subject: readString(content?.subject),
        sentAt: readTimestamp(content?.sentAt, entity.sentAt),
        messageId: readOptionalString(content?.messageId),
        inReplyTo: readOptionalString(content?.inReplyTo),
        references: readList(content?.references, readString).filter(Boolean),
        text: readString(content?.text),
        html: readOptionalString(content?.html),
        attachments: readList(content?.attachments, readAttachment),
        plaintextCopySent: Boolean(content?.plaintextCopySent),
        headers: readList(gatewayFields?.headers, header => [readString(header?.[0]), readString(header?.[1])]),
        unsubscribe: gatewayFields?.unsubscribe ?? null,
        authentication: gatewayFields?.authentication ?? null,
    };
}
