import { getAliases } from '~/global/aliases/aliases';
import { AppError } from '~/global/errors';
import { getMail } from '~/global/mail/messages';

import { createDraft } from './draft';
import { createDraftEditor } from './draftEditor';
import { getSavedDraft, listSavedDrafts } from './drafts';
import { parseMailto } from './mailto';
import { discardRefusedSends } from './queuedMail';
import { removeContactNames } from './recipientNames';
import { listAddresses, listRecipients } from './recipients';
import { createForwardDraft, createReplyDraft } from './replies';

async function loadSavedDraft(session, draftId) {
    const savedDraft = await getSavedDraft(session, draftId);
    if (!savedDraft?.draft) {
        throw new AppError(savedDraft ? 'draft_unreadable' : 'draft_not_found', `Cannot open draft ${draftId}`);
    }
    await discardRefusedSends(session, draftId);
    return savedDraft;
}

async function loadOriginalMail(session, mailId) {
    const mail = await getMail(session, mailId);
    if (!mail?.content) {
        throw new AppError('not_found', `Mail ${mailId} is deleted or unreadable`);
    }
    return mail.isOutgoing ? { ...mail, content: await removeContactNames(session, mail.content) } : mail;
}

async function createInitialDraft(session, { replyToMailId, replyAll, forwardMailId, mailto, alias = null }, translate) {
    if (replyToMailId) {
        const ownAddresses = [session.address, ...listAddresses(await getAliases(session))];
        return createReplyDraft(await loadOriginalMail(session, replyToMailId), { replyAll, ownAddresses, translate });
    }
    if (forwardMailId) {
        return createForwardDraft(await loadOriginalMail(session, forwardMailId), { translate });
    }
    return createDraft({ ...(mailto && parseMailto(mailto)), alias: alias && { id: alias.id, address: alias.address } });
}

function getRecipientKey(draft) {
    return listAddresses(listRecipients(draft)).sort().join();
}

/** Returns the saved draft that continues `reply`. The recipients are compared, because Reply and Reply all differ in them. */
async function findSavedReply(session, reply) {
    const savedDrafts = await listSavedDrafts(session);
    return savedDrafts.find(
        ({ draft }) => draft?.inReplyTo === reply.inReplyTo && getRecipientKey(draft) === getRecipientKey(reply),
    );
}

/**
 * Opens an editor for `source`, which holds `draftId`, `replyToMailId` with `replyAll`, `forwardMailId`, or the optional
 * `mailto` and `alias` of a new mail. `translate` looks up a string of the `compose` namespace.
 */
export async function openDraftEditor(session, source, translate) {
    if (source.draftId) {
        return createDraftEditor(session, await loadSavedDraft(session, source.draftId));
    }
    const draft = await createInitialDraft(session, source, translate);
    const savedReply = draft.inReplyTo && (await findSavedReply(session, draft));
    return createDraftEditor(session, savedReply ? await loadSavedDraft(session, savedReply.id) : { draft });
}
