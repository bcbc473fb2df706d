import { matchesSearchText, splitSearchTerms } from '~/global/database/fullTextSearch';
import { convertHtmlToText } from '~/global/html/plainText';
import { buildMatchExcerpts, buildPreview } from '~/global/mail/preview';

import { commitAllTypedText, createDraft } from './draft';
import { discardDraft, getSavedDraft, listSavedDrafts } from './drafts';
import { discardRefusedSends } from './queuedMail';
import { formatRecipientNames, formatRecipients, listRecipients } from './recipients';

function getSearchableFields(draft) {
    return {
        recipients: listRecipients(commitAllTypedText(draft)),
        subject: draft.subject,
        bodyText: convertHtmlToText(draft.bodyHtml),
        fileNames: draft.attachments.map(({ fileName }) => fileName).join(', '),
    };
}

function buildDraftRow({ id, draft, updatedAt }, searchText = '') {
    const { recipients, subject, bodyText, fileNames } = getSearchableFields(draft ?? createDraft());
    return {
        id,
        title: formatRecipientNames(recipients),
        avatarAddress: recipients[0]?.address ?? '',
        ...buildMatchExcerpts({ subject, preview: buildPreview(bodyText), bodyText, fileNames }, searchText),
        time: updatedAt,
        isOutgoing: true,
        hasAttachments: draft?.attachments.length > 0,
        security: draft ? null : 'unreadable',
    };
}

export async function listDraftRows(session) {
    return (await listSavedDrafts(session)).map(savedDraft => buildDraftRow(savedDraft));
}

function isMatchingDraft(draft, searchText) {
    const { recipients, subject, bodyText, fileNames } = getSearchableFields(draft);
    return matchesSearchText([formatRecipients(recipients), subject, bodyText, fileNames].join('\n'), searchText);
}

/** Returns the rows of the drafts that match a mail search. Unsent edits are outbox entries, so no index has them. */
export async function searchDraftRows(session, { searchText, filter }) {
    const canMatch = filter === 'attachments' || (filter === 'all' && splitSearchTerms(searchText).length > 0);
    if (!canMatch) {
        return [];
    }
    return (await listSavedDrafts(session))
        .filter(({ draft }) => draft && isMatchingDraft(draft, searchText))
        .map(savedDraft => buildDraftRow(savedDraft, searchText))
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
