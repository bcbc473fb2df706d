const MAX_LISTED_NAME_COUNT = 4;

export function getConversationTitle(t, { title, type, state }) {
    if (type === 'direct') {
        return title ?? t('groups:deletedAccount');
    }
    return title ?? t(state === 'active' ? 'groups:unnamedGroup' : 'groups:formerGroup');
}

/** Joins the names of `people` as "A, B and C". A long list ends in a count unless `isComplete`. */
export function formatNames(t, people, { isComplete = false } = {}) {
    const names = people.map(person => person.displayName);
    if (names.length === 1) {
        return names[0];
    }
    if (names.length <= MAX_LISTED_NAME_COUNT || isComplete) {
        return t('groups:names.list', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) });
    }
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
    return t('groups:names.truncatedList', { names: listedNames.join(', '), otherCount: names.length - listedNames.length });
}

export function hasTruncatedNames(people) {
    return people.length > MAX_LISTED_NAME_COUNT;
}

/** Returns the sentence for an entry of `getConversationEvents`. */
export function getEventText(t, { type, people, groupName }, { isComplete, isFormerMember }) {
    const otherPeople = people.filter(person => !person.isSelf);
    const includesSelf = otherPeople.length < people.length;
    const namedPeople = includesSelf ? [{ displayName: t('contacts:you') }, ...otherPeople] : otherPeople;
    const context = isFormerMember ? 'formerMember' : undefined;
    if (type === 'entered' && people.length === 0) {
        return t('groups:events.enteredAlone', { context });
    }
    const names = formatNames(t, namedPeople, { isComplete });
    return t(`groups:events.${type}`, { names, count: people.length, groupName, context });
}
