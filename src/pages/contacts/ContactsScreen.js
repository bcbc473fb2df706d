import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '~/components/ConnectionBanner';
import AddContactSheet from '~/components/contacts/AddContactSheet';
import PersonRow, { PERSON_AVATAR_SIZE } from '~/components/contacts/PersonRow';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import SkeletonRows from '~/components/SkeletonRows';
import { filterPeople } from '~/global/contacts/people';
import { sizes, spacing } from '~/global/theme';
import { useBackHandler } from '~/hooks/useBackHandler';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetContactsQuery } from '~/store/queries/contacts';

export default function ContactsScreen({ navigation }) {
    const { t } = useTranslation('contacts');
    const addSheet = useDisclosure();
    const { data: contacts, error, refetch } = useGetContactsQuery();
    const openScanner = () => navigation.navigate('ScanCode');

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (contacts?.length === 0) {
            return (
                <EmptyState
                    icon="account-multiple-outline"
                    title={t('list.emptyTitle')}
                    message={t('list.emptyMessage')}
                    actionIcon="qrcode-scan"
                    actionLabel={t('scan.action')}
                    onAction={openScanner}
                />
            );
        }
        return <ContactList contacts={contacts} onSelect={({ address }) => navigation.navigate('Contact', { address })} />;
    }

    return (
        <Screen avoidsKeyboard>
            <Header
                title={t('list.title')}
                actions={[{ icon: 'qrcode-scan', label: t('scan.title'), onPress: openScanner }]}
            />
            <ConnectionBanner />
            {renderContent()}
            <Fab icon="account-plus-outline" label={t('list.add')} onPress={addSheet.open} />
            <AddContactSheet isVisible={addSheet.isVisible} onClose={addSheet.close} />
        </Screen>
    );
}

function ContactList({ contacts, onSelect }) {
    const { t } = useTranslation('contacts');
    const [searchText, setSearchText] = useState('');
    const matches = filterPeople(contacts ?? [], searchText);
    const clearSearch = () => setSearchText('');
    useBackHandler(searchText !== '', clearSearch);

    return (
        <>
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('list.search')}
                style={styles.search}
            />
            {!contacts && <SkeletonRows avatarSize={PERSON_AVATAR_SIZE} />}
            {contacts && matches.length === 0 && (
                <EmptyState
                    icon="account-search-outline"
                    title={t('list.noMatchesTitle')}
                    message={t('list.noMatchesMessage')}
                    actionLabel={t('actions.clearSearch')}
                    onAction={clearSearch}
                />
            )}
            {matches.length > 0 && (
                <FlashList
                    data={matches}
                    keyExtractor={person => person.address}
                    renderItem={({ item }) => <PersonRow person={item} onPress={onSelect} />}
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.list}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    list: { paddingBottom: sizes.fabClearance },
});
