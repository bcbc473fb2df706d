import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ConnectionBanner from '~/components/ConnectionBanner';
import FieldMessage from '~/components/FieldMessage';
import MemberPicker from '~/components/groups/MemberPicker';
import RefusalDialog from '~/components/groups/RefusalDialog';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SubmitButton from '~/components/SubmitButton';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { addMembers } from '~/store/actions/groups';
import { useGetConversationQuery } from '~/store/queries/groups';

export default function AddMembersScreen({ navigation, route }) {
    const { conversationId } = route.params;
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const { data: group } = useGetConversationQuery(conversationId);
    const [selectedPeople, setSelectedPeople] = useState([]);
    const [refusals, setRefusals] = useState([]);

    const addition = useAsyncAction(
        async () => {
            const addresses = selectedPeople.map(person => person.address);
            const newRefusals = await dispatch(addMembers(conversationId, addresses));
            setRefusals(newRefusals);
            if (newRefusals.length === 0) {
                goBackIfFocused(navigation);
            }
        },
        { area: 'groups' },
    );

    return (
        <Screen avoidsKeyboard>
            <Header title={t('addMembers.title')} subtitle={t('picker.selectedCount', { count: selectedPeople.length })} />
            <ConnectionBanner offlineMessage={t('offline')} />
            <MemberPicker
                selectedPeople={selectedPeople}
                onChange={setSelectedPeople}
                memberAddresses={group?.members.map(member => member.address) ?? []}
            />
            <View style={styles.footer}>
                <FieldMessage helperText={t('addMembers.historyNote')} />
                <SubmitButton
                    label={t('addMembers.submit')}
                    disabled={selectedPeople.length === 0}
                    action={addition}
                    onPress={addition.run}
                />
            </View>
            {refusals.length > 0 && (
                <RefusalDialog refusals={refusals} selectedPeople={selectedPeople} onClose={() => navigation.goBack()} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
