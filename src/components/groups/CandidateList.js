import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import SectionLabel from '~/components/chat/SectionLabel';
import { PERSON_AVATAR_SIZE } from '~/components/contacts/PersonRow';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import SkeletonRows from '~/components/SkeletonRows';
import { formatMailto } from '~/global/compose/mailto';

import { useChatCandidates } from './useChatCandidates';

function getEmptyStateName(searchText, typedPerson) {
    if (!searchText.trim()) {
        return 'noContacts';
    }
    if (typedPerson?.isSelf) {
        return 'self';
    }
    return typedPerson?.isInternal === false ? 'external' : 'noMatches';
}

/** Lists the people who can be chatted with for `searchText`, each drawn by `renderPerson(person)`. */
export default function CandidateList({ searchText, renderPerson }) {
    const { t } = useTranslation('groups');
    const navigation = useNavigation();
    const { people, typedPerson, error, refetch } = useChatCandidates(searchText);

    if (error) {
        return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!people) {
        return <SkeletonRows avatarSize={PERSON_AVATAR_SIZE} />;
    }
    if (people.length === 0) {
        const stateName = getEmptyStateName(searchText, typedPerson);
        return (
            <EmptyState
                icon="account-search-outline"
                title={t(`candidates.${stateName}.title`)}
                message={t(`candidates.${stateName}.message`)}
                actionLabel={stateName === 'external' ? t('contacts:details.mail') : null}
                onAction={() => navigation.navigate('Compose', { mailto: formatMailto(typedPerson.address) })}
            />
        );
    }
    return (
        <FlashList
            data={people}
            keyExtractor={person => person.address}
            renderItem={({ item, index }) => (
                <>
                    {item.isContact !== people[index - 1]?.isContact && (
                        <SectionLabel label={t(item.isContact ? 'contacts:list.title' : 'candidates.notContact')} />
                    )}
                    {renderPerson(item)}
                </>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}
