import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import ChipRow from '~/components/ChipRow';
import DraftRow from '~/components/compose/DraftRow';
import ConnectionBanner from '~/components/ConnectionBanner';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import MailList from '~/components/mail/MailList';
import MailSelectionHeader from '~/components/mail/MailSelectionHeader';
import SyncProgress from '~/components/mail/SyncProgress';
import { usePagedSelection } from '~/components/mail/usePagedSelection';
import { useRowRange } from '~/components/mail/useRowRange';
import Screen from '~/components/Screen';
import SearchHeader from '~/components/SearchHeader';
import Text from '~/components/Text';
import { SEARCH_FILTERS } from '~/global/mail/search';
import { spacing } from '~/global/theme';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useSearchDraftsQuery } from '~/store/queries/compose';
import { useSearchMailQuery } from '~/store/queries/mail';

const SEARCH_DELAY_MS = 120;

// A search result is one message, where a folder's row is a thread.
const getMailIds = rowIds => rowIds;

/** The actions of a selection do not apply to drafts, so `isDisabled` is set during one. */
function DraftResults({ rows, searchText, isDisabled }) {
    const { t } = useTranslation('mail');

    return (
        <View style={isDisabled && styles.disabledRows}>
            {rows.map(row => (
                <DraftRow
                    key={row.id}
                    row={row}
                    tagLabel={t('folders.drafts')}
                    searchText={searchText}
                    disabled={isDisabled}
                    isSwipeEnabled={!isDisabled}
                />
            ))}
        </View>
    );
}

export default function MailSearchScreen({ navigation, route }) {
    const { t } = useTranslation('mail');
    const [inputText, setInputText] = useState('');
    const [filter, setFilter] = useState(route.params?.filter ?? 'all');
    const searchText = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);
    const listKey = `${filter}/${searchText}`;
    const { offset, limit, loadRowsAround } = useRowRange(listKey);
    const {
        data: page,
        currentData: currentPage,
        error,
        refetch,
    } = useSearchMailQuery({ searchText, filter, offset, limit });
    const { data: draftRows = [], currentData: currentDraftRows } = useSearchDraftsQuery({ searchText, filter });
    const rows = page?.rows ?? [];
    const selection = usePagedSelection(rows, { searchText, filter });

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!searchText && filter === 'all') {
            return <EmptyState icon="magnify" title={t('search.start.title')} message={t('search.start.message')} />;
        }
        if (!page) {
            return null;
        }
        if (rows.length + draftRows.length === 0) {
            const textKey = searchText ? 'search.noResults' : `search.emptyFilter.${filter}`;
            const action =
                filter === 'all'
                    ? { actionLabel: t('actions.clearSearch'), onAction: () => setInputText('') }
                    : { actionLabel: t('search.clearFilter'), onAction: () => setFilter('all') };
            return (
                currentPage &&
                currentDraftRows && (
                    <EmptyState
                        icon="email-search-outline"
                        title={t(`${textKey}.title`)}
                        message={t(`${textKey}.message`)}
                        {...action}
                    />
                )
            );
        }
        return (
            <>
                <Text
                    variant="caption"
                    weight="semibold"
                    color="onSurfaceVariant"
                    aria-live="polite"
                    style={styles.resultCount}
                >
                    {t(page.hasMore ? 'search.partialResultCount' : 'search.resultCount', {
                        count: draftRows.length + page.offset + rows.length,
                    })}
                </Text>
                <MailList
                    key={listKey}
                    rows={rows}
                    offset={page.offset}
                    header={<DraftResults rows={draftRows} searchText={searchText} isDisabled={selection.isActive} />}
                    selection={selection}
                    searchText={searchText}
                    getMailIds={getMailIds}
                    getTagLabel={row => (row.folder === 'inbox' ? null : t(`folders.${row.folder}`))}
                    loadRowsAround={loadRowsAround}
                />
            </>
        );
    }

    return (
        <Screen avoidsKeyboard>
            {selection.isActive ? (
                <MailSelectionHeader selection={selection} getMailIds={getMailIds} />
            ) : (
                <SearchHeader
                    autoFocus={filter === 'all'}
                    value={inputText}
                    placeholder={t('search.placeholder')}
                    onChangeText={setInputText}
                    onClose={navigation.goBack}
                />
            )}
            <ConnectionBanner offlineMessage={t('offline')} />
            <ChipRow
                options={SEARCH_FILTERS.map(value => ({ value, label: t(`search.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
            />
            <SyncProgress />
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    disabledRows: { opacity: 0.4 },
    resultCount: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
