import { matchesSearchText, splitSearchTerms } from '~/global/database/fullTextSearch';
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

function getSearchableText(draft) {
    const people = listRecipients(commitAllTypedText(draft)).flatMap(({ name, address }) => [name, address]);
    const fileNames = draft.attachments.map(({ fileName }) => fileName);
    return [draft.subject, convertHtmlToText(draft.bodyHtml), ...people, ...fileNames].join('\n');
}

/** Returns the rows of the drafts that match a mail search. Unsent edits are outbox entries, so no index has them. */
export async function searchDraftRows(session, { searchText, filter }) {
    const canMatch = filter === 'attachments' || (filter === 'all' && splitSearchTerms(searchText).length > 0);
    if (!canMatch) {
        return [];
    }
    return (await listSavedDrafts(session))
        .filter(({ draft }) => draft && matchesSearchText(getSearchableText(draft), searchText))
        .map(buildDraftRow)
        .filter(row => filter === 'all' || row.hasAttachments);
}

export async function deleteSavedDraft(session, draftId) {
    const savedDraft = await getSavedDraft(session, draftId);
    if (savedDraft) {
        await discardDraft(session, savedDraft.handle, savedDraft.draft);
    }
}
