import { convertHtmlToText } from '~/global/html/plainText';
import { buildPreview } from '~/global/mail/preview';

import { commitAllTypedText, createDraft } from './draft';
import { discardDraft, getSavedDraft, listSavedDrafts } from './drafts';
import { listRecipients } from './recipients';

function buildDraftRow({ id, draft, updatedAt }) {
    const { subject, bodyHtml, attachments, ...otherFields } = draft ?? createDraft();
    return {
        id,
        recipients: listRecipients(commitAllTypedText(otherFields)),
        subject,
        preview: buildPreview(convertHtmlToText(bodyHtml)),
        time: updatedAt,
        hasAttachments: attachments.length > 0,
        security: draft ? null : 'unreadable',
    };
}

export async function listDraftRows(session) {
    return (await listSavedDrafts(session)).map(buildDraftRow);
}

export async function deleteSavedDraft(session, draftId) {
    const savedDraft = await getSavedDraft(session, draftId);
    if (savedDraft) {
        await discardDraft(session, savedDraft.handle, savedDraft.draft);
    }
}
