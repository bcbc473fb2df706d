import { skipToken } from '@reduxjs/toolkit/query/react';

import { filterPeople } from '~/global/contacts/people';
import { parseTypedAddress } from '~/global/contacts/typedAddress';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useGetContactsQuery, useGetPersonQuery } from '~/store/queries/contacts';

function canChat(person) {
    return person.isInternal && !person.isSelf;
}

/**
 * Returns the `people` who can be chatted with for `searchText`: the matching contacts, and then the typed address itself,
 * because a stranger's username can be part of a contact's. `people` is undefined while loading.
 */
export function useChatCandidates(searchText) {
    const typedAddress = parseTypedAddress(searchText, useMailDomain());
    const { data: contacts, error, refetch } = useGetContactsQuery();
    const { data: latestTypedPerson } = useGetPersonQuery(typedAddress ?? skipToken);
    const typedPerson = typedAddress && latestTypedPerson;
    const matches = filterPeople(contacts ?? [], searchText);
    const needsTypedPerson = typedPerson && !matches.some(({ address }) => address === typedPerson.address);

    return {
        people: contacts && (needsTypedPerson ? [...matches, typedPerson] : matches).filter(canChat),
        isExternalAddress: typedPerson?.isInternal === false,
        error,
        refetch,
    };
}
