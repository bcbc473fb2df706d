import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import Chip from '~/components/Chip';
import PersonRow from '~/components/contacts/PersonRow';
import Icon from '~/components/Icon';
import SearchField from '~/components/SearchField';
import { MAX_MEMBER_COUNT } from '~/global/groups/groups';
import { spacing } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';
import { useSnackbar } from '~/hooks/useSnackbar';

import CandidateList from './CandidateList';

/** Selects people for a group whose current members have `memberAddresses`. */
export default function MemberPicker({ selectedPeople, onChange, memberAddresses, onSearchFocusChange }) {
    const { t } = useTranslation('groups');
    const showSnackbar = useSnackbar();
    const [searchText, setSearchText] = useState('');
    const isSelected = person => selectedPeople.some(({ address }) => address === person.address);
    useBackHandler(searchText !== '', () => setSearchText(''));

    function togglePerson(person) {
        if (isSelected(person)) {
            onChange(selectedPeople.filter(({ address }) => address !== person.address));
        } else if (memberAddresses.length + selectedPeople.length >= MAX_MEMBER_COUNT) {
            showSnackbar({ message: t('picker.limit', { limit: MAX_MEMBER_COUNT }) });
        } else {
            onChange([person, ...selectedPeople]);
            setSearchText('');
        }
    }

    function renderPerson(person) {
        if (memberAddresses.includes(person.address)) {
            return <PersonRow person={person} trailing={<Badge label={t('picker.member')} />} />;
        }
        const checkbox = isSelected(person) ? (
            <Icon name="check-circle" color="primary" />
        ) : (
            <Icon name="circle-outline" color="outline" />
        );
        return (
            <PersonRow
                person={person}
                role="checkbox"
                aria-checked={isSelected(person)}
                trailing={checkbox}
                onPress={togglePerson}
            />
        );
    }

    return (
        <>
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('candidates.search')}
                keyboardType="email-address"
                returnKeyType="done"
                onFocus={() => onSearchFocusChange?.(true)}
                onBlur={() => onSearchFocusChange?.(false)}
                style={styles.search}
            />
            {selectedPeople.length > 0 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.selection}
                    contentContainerStyle={styles.chips}
                >
                    {selectedPeople.map(person => (
                        <Chip
                            key={person.address}
                            isSelected
                            label={person.displayName}
                            aria-label={t('picker.deselect', { name: person.displayName })}
                            trailingIcon="close"
                            onPress={() => togglePerson(person)}
                        />
                    ))}
                </ScrollView>
            )}
            <CandidateList searchText={searchText} renderPerson={renderPerson} />
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    selection: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
