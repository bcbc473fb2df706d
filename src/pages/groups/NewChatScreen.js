import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import ConnectionBanner from '~/components/ConnectionBanner';
import PersonRow, { PERSON_AVATAR_SIZE } from '~/components/contacts/PersonRow';
import CandidateList from '~/components/groups/CandidateList';
import Header from '~/components/Header';
import IconTile from '~/components/IconTile';
import ListRow from '~/components/ListRow';
import Screen from '~/components/Screen';
import SearchField from '~/components/SearchField';
import { replaceIfFocused } from '~/global/focusedNavigation';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useBackHandler } from '~/hooks/useBackHandler';
import { openDirectChat } from '~/store/actions/chat';
import { useListChatCandidatesQuery } from '~/store/queries/chat';

export default function NewChatScreen({ navigation }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const searchFieldRef = useRef(null);
    const hasNoCandidates = useListChatCandidatesQuery().data?.length === 0;
    const [searchText, setSearchText] = useState('');
    const [selectedAddress, setSelectedAddress] = useState(null);
    const chatStart = useAsyncAction(
        async ({ address }) => {
            setSelectedAddress(address);
            replaceIfFocused(navigation, 'Chat', { conversationId: await dispatch(openDirectChat(address)) });
        },
        { area: 'contacts' },
    );

    function handleSearchChange(text) {
        setSearchText(text);
        chatStart.clearError();
    }

    useBackHandler(searchText !== '', () => handleSearchChange(''));
    useEffect(() => {
        if (hasNoCandidates) {
            searchFieldRef.current.focus();
        }
    }, [hasNoCandidates]);

    return (
        <Screen avoidsKeyboard>
            <Header title={t('newChat.title')} />
            <ConnectionBanner offlineMessage={t('newChat.offline')} />
            <SearchField
                ref={searchFieldRef}
                value={searchText}
                onChangeText={handleSearchChange}
                placeholder={t('candidates.search')}
                keyboardType="email-address"
                style={styles.search}
            />
            {chatStart.error && (
                <Banner tone="error" icon="alert-circle-outline" message={chatStart.errorText} detail={selectedAddress} />
            )}
            {!searchText && (
                <>
                    <ListRow
                        leading={<IconTile icon="account-multiple-plus-outline" size={PERSON_AVATAR_SIZE} />}
                        title={t('newGroup.title')}
                        onPress={() => navigation.navigate('NewGroup')}
                    />
                    <ListRow
                        leading={<IconTile icon="qrcode-scan" size={PERSON_AVATAR_SIZE} />}
                        title={t('newChat.scan')}
                        onPress={() => navigation.navigate('ScanCode')}
                    />
                </>
            )}
            <CandidateList
                searchText={searchText}
                renderPerson={person => (
                    <PersonRow
                        person={person}
                        isBusy={chatStart.isBusy && person.address === selectedAddress}
                        onPress={chatStart.run}
                    />
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
