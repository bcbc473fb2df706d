import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import ChipRow from '~/components/ChipRow';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import { createFileSourceActions } from '~/components/files/fileSources';
import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import Header from '~/components/Header';
import PlanBanner from '~/components/PlanBanner';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import SkeletonRows from '~/components/SkeletonRows';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useBackHandler } from '~/hooks/useBackHandler';
import { useDisclosure } from '~/hooks/useDisclosure';
import { importPickedFiles, lockVault } from '~/store/actions/vault';
import { useSearchVaultItemsQuery } from '~/store/queries/vault';

import VaultItemList from './VaultItemList';
import VaultPrivacyCover from './VaultPrivacyCover';

const EMPTY_ICONS_BY_FILTER = { all: 'safe-square-outline', note: 'note-text-outline', file: 'file-document-outline' };

function VaultResults({ searchText, filter, onClearSearch }) {
    const { t } = useTranslation('vault');
    const { data: items, error, refetch } = useSearchVaultItemsQuery({ searchText, type: filter === 'all' ? null : filter });

    if (error) {
        return <ErrorState error={error} area="vault" onRetry={refetch} />;
    }
    if (!items) {
        return <SkeletonRows hasTiles />;
    }
    if (items.length > 0) {
        return <VaultItemList items={items} searchText={searchText} />;
    }
    const stateName = searchText ? 'search' : filter;
    return (
        <EmptyState
            icon={searchText ? 'magnify' : EMPTY_ICONS_BY_FILTER[filter]}
            title={t(`empty.${stateName}.title`)}
            message={t(`empty.${stateName}.message`, { searchText, context: filter })}
            actionLabel={searchText && t('empty.search.action')}
            onAction={onClearSearch}
        />
    );
}

/** The unlocked vault. */
export default function VaultContents() {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showError = useFileErrorSnackbar();
    const addSheet = useDisclosure();
    const [searchText, setSearchText] = useState('');
    const [filter, setFilter] = useState('all');
    const fileImport = useAsyncAction(source => dispatch(importPickedFiles(source)).catch(showError));
    const createNote = () => navigation.navigate('VaultNote', {});

    function clearSearch() {
        setSearchText('');
        setFilter('all');
    }

    useBackHandler(searchText !== '', clearSearch);

    return (
        <Screen isTab>
            <Header
                leading="menu"
                title={t('title')}
                actions={[
                    {
                        icon: 'key-outline',
                        label: t('changePassword.title'),
                        onPress: () => navigation.navigate('ChangeVaultPassword'),
                    },
                    { icon: 'lock-outline', label: t('lock'), onPress: () => dispatch(lockVault()).catch(showError) },
                ]}
            />
            <ConnectionBanner offlineMessage={t('offline')} />
            <PlanBanner area="vault" />
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('search')}
                style={styles.searchField}
            />
            <ChipRow
                options={Object.keys(EMPTY_ICONS_BY_FILTER).map(value => ({ value, label: t(`filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            <VaultResults searchText={searchText.trim()} filter={filter} onClearSearch={clearSearch} />
            <Fab icon="plus" label={t('actions.add')} isBusy={fileImport.isBusy} onPress={addSheet.open} />
            <ActionSheet
                isVisible={addSheet.isVisible}
                onClose={addSheet.close}
                title={t('add.title')}
                actions={[
                    { icon: 'note-plus-outline', label: t('add.note'), onPress: createNote },
                    ...createFileSourceActions(t, fileImport.run),
                ]}
            />
            <VaultPrivacyCover />
        </Screen>
    );
}

const styles = StyleSheet.create({
    searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
