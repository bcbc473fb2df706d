import { getLocalPart, getMailboxAddress } from '~/global/addresses';
import { getContacts, getPeople } from '~/global/contacts/people';
import { isUsername } from '~/global/contacts/typedAddress';
import { findCorrespondents } from '~/global/mail/correspondents';

import { listChats } from './chatList';

const OPERATOR_LOCAL_PARTS = ['abuse', 'postmaster'];

/** Aliases and the operator's addresses are internal, but are only for mail. */
export function canChatWith(person) {
    const localPart = getLocalPart(person.address);
    return person.isInternal && !person.isSelf && isUsername(localPart) && !OPERATOR_LOCAL_PARTS.includes(localPart);
}

/** Returns the people to offer for a new chat or group: contacts, then the peers of listed chats, then people in mail. */
export async function listChatCandidates(session) {
    const contacts = await getContacts(session);
    const { chats } = await listChats(session);
    const peers = chats.filter(chat => chat.peer && chat.canSend).map(chat => chat.peer);
    const correspondents = await findCorrespondents(session, session.mailDomain);
    const addresses = new Set([...contacts, ...peers, ...correspondents].map(({ address }) => getMailboxAddress(address)));
    const people = await getPeople(session, [...addresses]);
    return people.filter(person => canChatWith(person) && (person.isContact || !person.isBlocked));
}
