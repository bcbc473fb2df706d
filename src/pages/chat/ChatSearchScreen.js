import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChatSearchResults from '~/components/chat/ChatSearchResults';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Screen from '~/components/Screen';
import SearchHeader from '~/components/SearchHeader';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { usePageLimit } from '~/hooks/usePageLimit';
import { useSearchChatsQuery } from '~/store/queries/chat';

const SEARCH_DELAY_MS = 120;

export default function ChatSearchScreen({ navigation }) {
    const { t } = useTranslation('chat');
    const [inputText, setInputText] = useState('');
    const searchText = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);
    const { limit, loadNextPage } = usePageLimit(searchText);
    const { data: results, isFetching, error, refetch } = useSearchChatsQuery({ searchText, limit });

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!searchText) {
            return <EmptyState icon="magnify" title={t('search.start.title')} message={t('search.start.message')} />;
        }
        if (results && results.chats.length + results.matches.length > 0) {
            return (
                <ChatSearchResults
                    key={searchText}
                    results={results}
                    searchText={searchText}
                    onEndReached={() => results.hasMore && !isFetching && loadNextPage(limit)}
                />
            );
        }
        return (
            !isFetching && (
                <EmptyState
                    icon="text-search"
                    title={t('search.noResults.title')}
                    message={t('search.noResults.message')}
                    actionLabel={t('actions.clearSearch')}
                    onAction={() => setInputText('')}
                />
            )
        );
    }

    return (
        <Screen avoidsKeyboard>
            <SearchHeader
                value={inputText}
                placeholder={t('search.placeholder')}
                onChangeText={setInputText}
                onClose={navigation.goBack}
            />
            {renderContent()}
        </Screen>
    );
}
