import { fetchConfig } from '~/global/api/accounts';
import { deleteInvite, fetchInvitePreview, postInvite, postInviteJoin } from '~/global/api/conversations';
import { CryptoError } from '~/global/crypto/errors';
import { AppError } from '~/global/errors';

import { changeGroup, wrapGroupKey } from './groups';
import {
    createInviteSecret,
    deriveInviteKey,
    deriveInviteToken,
    deriveInviteVerifier,
    formatInviteLink,
    parseInviteLink,
} from './inviteLink';
import { loadGroup, loadVerifiedGroup, readGroupName } from './profile';

const GROUP_KEY_PURPOSE = 'invite-group-key';
const LINK_PURPOSE = 'invite-link';

/** Returns the group's active invite link, or null. Admins share the link as a record under the group key. */
async function getInviteLink(session, conversationId) {
    const { invite, groupKey } = await loadVerifiedGroup(session, conversationId);
    if (!invite) {
        return null;
    }
    return session.cipher.openJson({ key: groupKey, purpose: LINK_PURPOSE, id: invite.token, record: invite.encLink }).link;
}

/** Resolves to a new invite link, or to the one that another admin created first. */
async function createInviteLink(session, conversationId) {
    const { api, cipher } = session;
    const { publicUrl } = await fetchConfig(api);
    await changeGroup(session, async () => {
        const { groupKey, profileVersion } = await loadVerifiedGroup(session, conversationId);
        const secret = createInviteSecret(cipher);
        const token = deriveInviteToken(cipher, secret);
        const inviteKey = deriveInviteKey(cipher, secret);
        const link = formatInviteLink({ publicUrl, token, secret });
        await postInvite(api, conversationId, {
            token,
            profileVersion,
            encGroupKey: cipher.sealRecord({ key: inviteKey, purpose: GROUP_KEY_PURPOSE, id: token, plaintext: groupKey }),
            encLink: cipher.sealJson({ key: groupKey, purpose: LINK_PURPOSE, id: token, content: { link } }),
        });
    });
    return getInviteLink(session, conversationId);
}

export async function getOrCreateInviteLink(session, conversationId) {
    return (await getInviteLink(session, conversationId)) ?? createInviteLink(session, conversationId);
}

export async function revokeInviteLink(session, conversationId) {
    const { invite } = await loadGroup(session, conversationId);
    if (invite) {
        await changeGroup(session, () => deleteInvite(session.api, invite.token));
    }
}

async function openInvite({ api, cipher }, link) {
    const { token, secret } = parseInviteLink(link);
    try {
        const preview = await fetchInvitePreview(api, token);
        const key = deriveInviteKey(cipher, secret);
        const groupKey = cipher.openRecord({
            key,
            purpose: GROUP_KEY_PURPOSE,
            id: token,
            record: preview.profile.encGroupKey,
        });
        return {
            ...preview,
            token,
            verifier: cipher.encodeBase64(deriveInviteVerifier(cipher, secret)),
            groupKey,
            name: readGroupName(cipher, preview.conversationId, preview.profile, groupKey),
        };
    } catch (error) {
        const isMalformed = error instanceof CryptoError || error.code === 'not_found';
        throw isMalformed ? new AppError('invite_malformed', 'token is unknown, or secret does not open the invite') : error;
    }
}

/** Rejects with `invite_malformed`, `invite_revoked`, `group_closed`, `group_full` or `removed_from_group`. */
export async function previewInvite(session, link) {
    const { conversationId, name, memberCount, isMember } = await openInvite(session, link);
    return { conversationId, name, memberCount, isMember };
}

/** Resolves to the conversation's id. Rejects like `previewInvite`. */
export async function joinGroup(session, link) {
    const { token, verifier, conversationId, profile, groupKey } = await openInvite(session, link);
    const { publicKey } = session.keyring.identity;
    const encGroupKey = await wrapGroupKey(session.cipher, publicKey, { envelopeId: profile.envelopeId, groupKey });
    await changeGroup(session, () => postInviteJoin(session.api, token, { verifier, encGroupKey }));
    return conversationId;
}
