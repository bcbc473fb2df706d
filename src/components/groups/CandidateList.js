import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import SectionLabel from '~/components/chat/SectionLabel';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import SkeletonRows from '~/components/SkeletonRows';

import { useChatCandidates } from './useChatCandidates';

function getEmptyStateName(searchText, isExternalAddress) {
    if (!searchText.trim()) {
        return 'noContacts';
    }
    return isExternalAddress ? 'external' : 'noMatches';
}

/** Lists the people who can be chatted with for `searchText`, each drawn by `renderPerson(person)`. */
export default function CandidateList({ searchText, title, renderPerson }) {
    const { t } = useTranslation('groups');
    const { people, isExternalAddress, error, refetch } = useChatCandidates(searchText);

    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!people) {
        return <SkeletonRows avatarSize={40} />;
    }
    if (people.length === 0) {
        const stateName = getEmptyStateName(searchText, isExternalAddress);
        return (
            <EmptyState
                icon="account-search-outline"
                title={t(`candidates.${stateName}.title`)}
                message={t(`candidates.${stateName}.message`)}
            />
        );
    }
    return (
        <FlashList
            data={people}
            keyExtractor={person => person.address}
            renderItem={({ item }) => (
                <>
                    {!item.isContact && <SectionLabel label={t('candidates.notContact')} />}
                    {renderPerson(item)}
                </>
            )}
            ListHeaderComponent={title ? <SectionLabel label={title} /> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
        />
    );
}
