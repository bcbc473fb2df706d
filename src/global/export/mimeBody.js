import { concat } from 'hpke';

import { readFileChunks } from '~/global/files/encryption';
import { isPermanentFileError } from '~/global/files/errors';
import { findReferencedContentIds } from '~/global/html/images';

import { formatAttachmentHeaders } from './mimeHeaders';

// 57 bytes encode to one line of 76 characters.
const LINE_BYTES = 57;

function encodeLines(cipher, bytes) {
    return cipher.encodeBase64(bytes).replace(/.{1,76}/g, '$&\n');
}

function combineParts(subtype, parts) {
    return parts.length === 1 ? parts[0] : { subtype, parts };
}

function buildPartTree({ text, html, attachments }) {
    const referencedIds = findReferencedContentIds(html ?? '');
    const isInline = file => referencedIds.has(file.contentId);
    const inlineParts = attachments.filter(isInline).map(attachment => ({ attachment, disposition: 'inline' }));
    const attachedParts = attachments
        .filter(file => !isInline(file))
        .map(attachment => ({ attachment, disposition: 'attachment' }));
    const textParts = [(text || !html) && { subtype: 'plain', text }, html && { subtype: 'html', text: html }].filter(
        Boolean,
    );
    const body = combineParts('related', [combineParts('alternative', textParts), ...inlineParts]);
    return combineParts('mixed', [body, ...attachedParts]);
}

/**
 * Streams the content headers and body of `content`. Every part is base64, so no line needs the mbox "From " escape.
 * Resolves to the number of attachments that can never be read, each of which is written as an empty part.
 */
export async function writeMimeBody(session, content, { writeText, signal }) {
    const { cipher } = session;
    let skippedCount = 0;

    async function writeAttachmentBytes(attachment) {
        let remainder = new Uint8Array(0);
        async function writeWholeLines(chunk) {
            const bytes = concat(remainder, chunk);
            const wholeLineByteCount = bytes.length - (bytes.length % LINE_BYTES);
            remainder = bytes.slice(wholeLineByteCount);
            await writeText(encodeLines(cipher, bytes.subarray(0, wholeLineByteCount)));
        }
        await readFileChunks(session, attachment, writeWholeLines, { signal });
        await writeText(encodeLines(cipher, remainder));
    }

    async function writeAttachment({ attachment, disposition }) {
        await writeText(`${formatAttachmentHeaders(attachment, disposition)}\n`);
        try {
            await writeAttachmentBytes(attachment);
        } catch (error) {
            if (!isPermanentFileError(error)) {
                throw error;
            }
            skippedCount += 1;
        }
    }

    async function writeTextPart({ subtype, text }) {
        await writeText(`Content-Type: text/${subtype}; charset=utf-8\nContent-Transfer-Encoding: base64\n\n`);
        await writeText(encodeLines(cipher, cipher.encodeUtf8(text)));
    }

    async function writeMultipart({ subtype, parts }) {
        const boundary = cipher.createId();
        await writeText(`Content-Type: multipart/${subtype};\n boundary="${boundary}"\n`);
        for (const part of parts) {
            await writeText(`\n--${boundary}\n`);
            await writePart(part);
        }
        await writeText(`\n--${boundary}--\n`);
    }

    function writePart(part) {
        if (part.parts) {
            return writeMultipart(part);
        }
        return part.attachment ? writeAttachment(part) : writeTextPart(part);
    }

    await writePart(buildPartTree(content));
    return skippedCount;
}
