import { skipToken } from '@reduxjs/toolkit/query/react';

import { canChatWith } from '~/global/chat/candidates';
import { filterPeople } from '~/global/contacts/people';
import { parseTypedAddress } from '~/global/contacts/typedAddress';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useListChatCandidatesQuery } from '~/store/queries/chat';
import { useGetPersonQuery } from '~/store/queries/contacts';

/**
 * Returns the `people` who can be chatted with for `searchText`: the matching candidates, and then the typed address
 * itself, because one username can be part of another. `people` is undefined while loading.
 */
export function useChatCandidates(searchText) {
    const typedAddress = parseTypedAddress(searchText, useMailDomain());
    const { data: candidates, error, refetch } = useListChatCandidatesQuery();
    const { data: latestTypedPerson } = useGetPersonQuery(typedAddress ?? skipToken);
    const typedPerson = typedAddress && latestTypedPerson;
    const matches = filterPeople(candidates ?? [], searchText);
    const needsTypedPerson = typedPerson && !matches.some(({ address }) => address === typedPerson.address);

    return {
        people: candidates && (needsTypedPerson ? [...matches, typedPerson] : matches).filter(canChatWith),
        typedPerson,
        error,
        refetch,
    };
}
