import { useGetPeopleQuery } from '~/store/queries/contacts';
import { useGetConversationQuery } from '~/store/queries/groups';

/**
 * Returns the addresses in a `key_changed` send `error` that would make a retry fail again: no device has accepted their
 * change, and they have not left `conversationId`, which a mail does not have.
 */
export function useUnacceptedAddresses(error, conversationId) {
    const isKeyChange = error?.code === 'key_changed';
    const addresses = isKeyChange ? error.details.addresses : [];
    const { currentData: people } = useGetPeopleQuery(addresses, { skip: !isKeyChange });
    const { currentData: conversation } = useGetConversationQuery(conversationId, { skip: !isKeyChange || !conversationId });
    const isUnaccepted = address => !people || people.some(person => person.address === address && person.hasKeyChanged);
    const isRecipient = address => !conversation || conversation.members.some(member => member.address === address);

    return addresses.filter(address => isUnaccepted(address) && isRecipient(address));
}
