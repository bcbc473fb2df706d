import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import AliasCard from '~/components/aliases/AliasCard';
import AliasMenu from '~/components/aliases/AliasMenu';
import AliasUsage from '~/components/aliases/AliasUsage';
import NewAliasSheet from '~/components/aliases/NewAliasSheet';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import Header from '~/components/Header';
import PlanBanner from '~/components/PlanBanner';
import Screen from '~/components/Screen';
import SearchHeader from '~/components/SearchHeader';
import SkeletonRows from '~/components/SkeletonRows';
import { filterAliases } from '~/global/aliases/aliases';
import { sizes, spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useGetSyncProgressQuery } from '~/store/queries/account';
import { useGetAliasesQuery } from '~/store/queries/aliases';

// Automatic disabling depends on the clock, which notifies no topic.
const REFRESH_INTERVAL_MS = 60000;

export default function AliasesScreen() {
    const { t } = useTranslation('aliases');
    const { data: aliases, error, refetch } = useGetAliasesQuery(undefined, { pollingInterval: REFRESH_INTERVAL_MS });
    const { data: syncProgress } = useGetSyncProgressQuery();
    const newAliasSheet = useDisclosure();
    const menu = useDisclosure();
    const [menuAlias, setMenuAlias] = useState(null);
    const [searchText, setSearchText] = useState(null);
    const isSearching = searchText !== null;

    function openMenu(alias) {
        setMenuAlias(alias);
        menu.open();
    }

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!aliases || (aliases.length === 0 && syncProgress?.isInitialSync)) {
            return <SkeletonRows rowCount={5} lineCount={3} avatarSize={0} hasCards />;
        }
        if (aliases.length === 0) {
            return <EmptyState icon="shield-account-outline" title={t('empty.title')} message={t('empty.message')} />;
        }
        const shownAliases = filterAliases(aliases, searchText ?? '').reverse();
        if (shownAliases.length === 0) {
            return (
                <EmptyState
                    icon="magnify"
                    title={t('search.emptyTitle')}
                    message={t('search.emptyMessage')}
                    actionLabel={t('search.showAll')}
                    onAction={() => setSearchText(null)}
                />
            );
        }
        return (
            <FlatList
                data={shownAliases}
                renderItem={({ item }) => <AliasCard alias={item} onMenuPress={openMenu} />}
                ListHeaderComponent={isSearching ? null : <AliasUsage aliasCount={aliases.length} />}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.list}
            />
        );
    }

    return (
        <Screen isTab>
            {isSearching ? (
                <SearchHeader
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={t('search.label')}
                    onClose={() => setSearchText(null)}
                />
            ) : (
                <Header
                    leading="menu"
                    title={t('title')}
                    actions={[
                        aliases?.length > 0 && {
                            icon: 'magnify',
                            label: t('search.label'),
                            onPress: () => setSearchText(''),
                        },
                    ]}
                />
            )}
            <ConnectionBanner offlineMessage={t('offline')} />
            <PlanBanner />
            {renderContent()}
            {!isSearching && <Fab icon="plus" label={t('create.title')} onPress={newAliasSheet.open} />}
            <NewAliasSheet
                aliasCount={aliases?.length ?? 0}
                isVisible={newAliasSheet.isVisible}
                onClose={newAliasSheet.close}
            />
            {menuAlias && <AliasMenu alias={menuAlias} isVisible={menu.isVisible} onClose={menu.close} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: sizes.fabClearance },
});
