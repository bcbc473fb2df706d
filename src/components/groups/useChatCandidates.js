import { skipToken } from '@reduxjs/toolkit/query/react';

import { useMailDomain } from '~/components/contacts/useMailDomain';
import { filterPeople } from '~/global/contacts/people';
import { parseTypedAddress } from '~/global/contacts/typedAddress';
import { useGetContactsQuery, useGetPersonQuery } from '~/store/queries/contacts';

/**
 * Returns the `people` who can be chatted with for `searchText`: the matching contacts, or else the typed address itself.
 * `people` is undefined while loading.
 */
export function useChatCandidates(searchText) {
    const typedAddress = parseTypedAddress(searchText, useMailDomain());
    const { data: contacts, error, refetch } = useGetContactsQuery();
    const { data: latestTypedPerson } = useGetPersonQuery(typedAddress ?? skipToken);
    const typedPeople = typedAddress && latestTypedPerson ? [latestTypedPerson] : [];
    const canChat = person => person.isInternal && !person.isSelf;
    const matches = contacts && filterPeople(contacts, searchText).filter(canChat);

    return {
        people: matches?.length === 0 ? typedPeople.filter(canChat) : matches,
        isExternalAddress: typedPeople.some(person => !person.isInternal),
        error,
        refetch,
    };
}
