import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import ConnectionBanner from '~/components/ConnectionBanner';
import MemberPicker from '~/components/groups/MemberPicker';
import RefusalDialog from '~/components/groups/RefusalDialog';
import { showChat } from '~/components/groups/showChat';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SubmitButton from '~/components/SubmitButton';
import TextField from '~/components/TextField';
import { MAX_GROUP_NAME_LENGTH } from '~/global/groups/groups';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { createConversationId, createGroup } from '~/store/actions/groups';
import { selectAddress } from '~/store/reducers/session';

export default function NewGroupScreen({ navigation }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const ownAddress = useSelector(selectAddress);
    const nameFieldRef = useRef(null);
    const [name, setName] = useState('');
    const [isNameMissing, setIsNameMissing] = useState(false);
    const [selectedPeople, setSelectedPeople] = useState([]);
    const [refusals, setRefusals] = useState([]);
    const [isSearchFocused, setIsSearchFocused] = useState(false);
    // On a small phone, the keyboard leaves no room for search results unless the rest of the form is hidden.
    const isSearching = useKeyboardState(state => state.isVisible) && isSearchFocused;
    // Every attempt uses one id, so retrying after a lost response creates no second group.
    const conversationIdRef = useRef(null);
    const showGroupChat = () => showChat(navigation, conversationIdRef.current);

    const creation = useAsyncAction(
        async () => {
            conversationIdRef.current ??= dispatch(createConversationId());
            const addresses = selectedPeople.map(person => person.address);
            const result = await dispatch(createGroup({ conversationId: conversationIdRef.current, name, addresses }));
            setRefusals(result.refusals);
            if (result.refusals.length === 0) {
                showGroupChat();
            }
        },
        { area: 'groups' },
    );

    usePreventRemove(name.trim() !== '' || selectedPeople.length > 0, async ({ data: { action } }) => {
        const isOpeningChat = action.type === 'RESET';
        const question = {
            title: t('newGroup.discardTitle'),
            message: t('newGroup.discardMessage'),
            confirmLabel: t('actions.discard'),
        };
        if (isOpeningChat || (await confirm(question))) {
            navigation.dispatch(action);
        }
    });

    function handleNameChange(text) {
        setName(text);
        setIsNameMissing(false);
    }

    function submitForm() {
        if (name.trim()) {
            creation.run();
        } else {
            setIsNameMissing(true);
            nameFieldRef.current.focus();
        }
    }

    return (
        <Screen avoidsKeyboard>
            <Header title={t('newGroup.title')} subtitle={t('picker.selectedCount', { count: selectedPeople.length })} />
            <ConnectionBanner offlineMessage={t('offline')} />
            <TextField
                ref={nameFieldRef}
                autoFocus
                label={t('nameField.label')}
                placeholder={t('nameField.placeholder')}
                value={name}
                onChangeText={handleNameChange}
                errorText={isNameMissing ? t('nameField.missing') : null}
                maxLength={MAX_GROUP_NAME_LENGTH}
                autoCapitalize="sentences"
                autoComplete="off"
                returnKeyType="done"
                style={[styles.nameField, isSearching && styles.hidden]}
            />
            <MemberPicker
                selectedPeople={selectedPeople}
                onChange={setSelectedPeople}
                memberAddresses={[ownAddress]}
                onSearchFocusChange={setIsSearchFocused}
            />
            <View style={[styles.footer, isSearching && styles.hidden]}>
                <SubmitButton label={t('newGroup.submit')} action={creation} onPress={submitForm} />
            </View>
            {refusals.length > 0 && (
                <RefusalDialog refusals={refusals} selectedPeople={selectedPeople} onClose={showGroupChat} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    nameField: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
    hidden: { display: 'none' },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
