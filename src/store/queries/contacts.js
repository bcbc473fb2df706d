import { getBlockedPeople, getContacts, getPeople, getPerson, PERSON_TOPICS } from '~/global/contacts/people';
import { getPrivacySettings, PRIVACY_TOPIC } from '~/global/contacts/privacy';
import { getOwnContactCode, getSafetyNumber, refreshKeys } from '~/global/contacts/verification';
import { KEY_PIN_TOPIC } from '~/global/trust/keyPins';

import { defineSessionQuery, localQueries, serverQueries } from './baseQueries';

export const {
    useGetContactsQuery,
    useGetBlockedPeopleQuery,
    useGetPersonQuery,
    useGetPeopleQuery,
    useGetPrivacySettingsQuery,
    useGetSafetyNumberQuery,
    useGetOwnContactCodeQuery,
} = localQueries.injectEndpoints({
    endpoints: build => ({
        getContacts: build.query(defineSessionQuery(getContacts, PERSON_TOPICS)),
        getBlockedPeople: build.query(defineSessionQuery(getBlockedPeople, PERSON_TOPICS)),
        getPerson: build.query(defineSessionQuery(getPerson, PERSON_TOPICS)),
        getPeople: build.query(defineSessionQuery(getPeople, PERSON_TOPICS)),
        getPrivacySettings: build.query(defineSessionQuery(getPrivacySettings, [PRIVACY_TOPIC])),
        getSafetyNumber: build.query(defineSessionQuery(getSafetyNumber, [KEY_PIN_TOPIC])),
        getOwnContactCode: build.query(defineSessionQuery(getOwnContactCode)),
    }),
});

export const { useRefreshKeysQuery } = serverQueries.injectEndpoints({
    endpoints: build => ({
        refreshKeys: build.query(defineSessionQuery(refreshKeys)),
    }),
});
