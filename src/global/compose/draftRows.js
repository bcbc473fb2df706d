import { matchesSearchText, splitSearchTerms } from '~/global/database/fullTextSearch';
import { convertHtmlToText } from '~/global/html/plainText';
import { buildMatchExcerpts, buildPreview } from '~/global/mail/preview';

import { commitAllTypedText, createDraft } from './draft';
import { discardDraft, getSavedDraft, listSavedDrafts } from './drafts';
import { discardRefusedSends } from './queuedMail';
import { applyContactNames } from './recipientNames';
import { formatRecipientNames, formatRecipients, listRecipients } from './recipients';

async function summarizeDraft(session, { id, draft, updatedAt }) {
    const { subject, bodyHtml, attachments, ...recipientFields } = draft ?? createDraft();
    return {
        id,
        updatedAt,
        isReadable: draft !== null,
        recipients: await applyContactNames(session, listRecipients(commitAllTypedText(recipientFields))),
        subject,
        bodyText: convertHtmlToText(bodyHtml),
        hasAttachments: attachments.length > 0,
        fileNames: attachments.map(({ fileName }) => fileName).join(', '),
    };
}

async function listDraftSummaries(session) {
    return Promise.all((await listSavedDrafts(session)).map(savedDraft => summarizeDraft(session, savedDraft)));
}

function buildDraftRow(summary, searchText) {
    return {
        id: summary.id,
        title: formatRecipientNames(summary.recipients),
        avatarAddress: summary.recipients[0]?.address ?? '',
        ...buildMatchExcerpts({ ...summary, preview: buildPreview(summary.bodyText) }, searchText),
        time: summary.updatedAt,
        isOutgoing: true,
        hasAttachments: summary.hasAttachments,
        isDamagedDraft: !summary.isReadable,
        security: summary.isReadable ? null : 'unreadable',
    };
}

export async function listDraftRows(session) {
    return (await listDraftSummaries(session)).map(summary => buildDraftRow(summary, ''));
}

function getSearchableText({ recipients, subject, bodyText, fileNames }) {
    return [formatRecipients(recipients), subject, bodyText, fileNames].join('\n');
}

/** Returns the rows of the drafts that match a mail search. Unsent edits are outbox entries, so no index has them. */
export async function searchDraftRows(session, { searchText, filter }) {
    const canMatch = filter === 'attachments' || (filter === 'all' && splitSearchTerms(searchText).length > 0);
    if (!canMatch) {
        return [];
    }
    return (await listDraftSummaries(session))
        .filter(summary => matchesSearchText(getSearchableText(summary), searchText))
        .map(summary => buildDraftRow(summary, searchText))
        .filter(row => filter === 'all' || row.hasAttachments);
}

/** Returns the id of the newest draft whose `inReplyTo` is one of `messageIds`, or null. */
export async function findReplyDraftId(session, messageIds) {
    const savedDrafts = await listSavedDrafts(session);
    return savedDrafts.find(({ draft }) => draft?.inReplyTo && messageIds.includes(draft.inReplyTo))?.id ?? null;
}

export async function deleteSavedDraft(session, draftId) {
    const savedDraft = await getSavedDraft(session, draftId);
    if (savedDraft) {
        await discardRefusedSends(session, draftId);
        await discardDraft(session, savedDraft.handle, savedDraft.draft);
    }
}
