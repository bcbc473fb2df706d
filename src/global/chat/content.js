import { CryptoError } from '~/global/crypto/errors';
import { AppError } from '~/global/errors';

/**
 * The signed content of a message.
 *
 * @typedef {object} MessageContent
 * @property {string} messageId
 * @property {string} conversationId
 * @property {string} senderAddress
 * @property {'text' | 'voice' | 'album' | 'file'} kind
 * @property {string} text The caption, for every kind but `text`.
 * @property {object[]} files File references. Each can also have `width`, `height`, `durationMs`, `waveform` and a
 *     `thumbnail` reference.
 * @property {string | null} replyToId
 * @property {number | null} expiresAfterSec
 * @property {boolean} viewOnce
 * @property {number} [latestJoinedAt] The latest `joinedAt` among the members that the message is encrypted to.
 */

export const MESSAGE_PURPOSE = 'chat-message';
// JSON can escape a character to six bytes, and the server accepts 64 KiB.
export const MAX_TEXT_LENGTH = 8000;

const MAX_FILE_COUNTS = { text: 0, voice: 1, album: 10, file: 1 };

function isString(value) {
    return typeof value === 'string';
}

function isValidFile(file) {
    const { storageKey, fileKey, ciphertextSha256, fileName, contentType, sizeBytes, width, height, durationMs } =
        file ?? {};
    const waveform = file?.waveform ?? [];
    return (
        [storageKey, fileKey, ciphertextSha256, fileName ?? '', contentType ?? ''].every(isString) &&
        Array.isArray(waveform) &&
        [sizeBytes, width ?? 0, height ?? 0, durationMs ?? 0, ...waveform].every(Number.isFinite) &&
        (!file.thumbnail || isValidFile(file.thumbnail))
    );
}

/** Another user's device writes `content`, so no field can be assumed to have its type. */
export function isValidContent({ kind, text, files, replyToId, latestJoinedAt }) {
    return (
        isString(text) &&
        (replyToId === null || isString(replyToId)) &&
        Number.isFinite(latestJoinedAt ?? 0) &&
        Array.isArray(files) &&
        (kind === 'text' || files.length > 0) &&
        files.length <= MAX_FILE_COUNTS[kind] &&
        files.every(isValidFile)
    );
}

/** Returns `text` trimmed. Throws if it is too long, or empty without `allowsEmpty`. */
export function requireValidText(text, { allowsEmpty = false } = {}) {
    const trimmedText = text.trim();
    if (trimmedText.length > MAX_TEXT_LENGTH) {
        throw new AppError('chat_text_too_long', `text exceeds ${MAX_TEXT_LENGTH} characters`, { limit: MAX_TEXT_LENGTH });
    }
    if (!trimmedText && !allowsEmpty) {
        throw new AppError('chat_text_empty', 'text is empty');
    }
    return trimmedText;
}

/** Returns the references of `files` and of their thumbnails. */
export function listFileReferences(files) {
    return files.flatMap(file => (file.thumbnail ? [file.thumbnail, file] : [file]));
}

/** Resolves to the result of `openContent()`, or to null unless it verifies and its `content` has `expectedFields`. */
export async function openVerified(openContent, expectedFields) {
    try {
        const result = await openContent();
        return Object.entries(expectedFields).every(([name, value]) => result.content?.[name] === value) ? result : null;
    } catch (error) {
        if (!(error instanceof CryptoError)) {
            throw error;
        }
        return null;
    }
}

/** Decrypts and verifies `entity` into `{contentState, content, sessionKey}`. Only `readable` has text, files and a key. */
export async function openMessage({ cipher, keyring, accountId }, entity) {
    const { id: messageId, conversationId, senderAddress, kind, expiresAfterSec, viewOnce } = entity;
    const metadata = { messageId, conversationId, senderAddress, kind, expiresAfterSec, viewOnce };
    const encSessionKey = entity.payloads[accountId];
    if (entity.deleted || (viewOnce && !encSessionKey)) {
        return { contentState: entity.deleted ? 'deleted' : 'consumed', content: metadata };
    }
    const keys = { encSessionKey, identity: keyring.identity, signingPublicKey: entity.senderSigningPublicKey };
    const envelope = await openVerified(
        () => cipher.openEnvelope({ ...entity, ...keys, purpose: MESSAGE_PURPOSE }),
        metadata,
    );
    if (!envelope || !isValidContent(envelope.content)) {
        return { contentState: 'unreadable', content: metadata };
    }
    return { contentState: 'readable', content: envelope.content, sessionKey: cipher.encodeBase64(envelope.sessionKey) };
}
