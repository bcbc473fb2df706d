import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import OptionSheet from '~/components/OptionSheet';
import { JOIN_POLICIES } from '~/global/groups/groups';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useDisclosure } from '~/hooks/useDisclosure';
import { leaveGroup, setJoinPolicy } from '~/store/actions/groups';

import { getConversationTitle } from './conversationText';

const ACTION_OPTIONS = { area: 'groups', showsSnackbar: true };

export default function GroupSettings({ group }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const policySheet = useDisclosure();
    const policyChange = useAsyncAction(joinPolicy => dispatch(setJoinPolicy(group.id, joinPolicy)), ACTION_OPTIONS);
    const departure = useAsyncAction(async () => {
        await dispatch(leaveGroup(group.id));
        if (navigation.isFocused()) {
            navigation.popToTop();
        }
    }, ACTION_OPTIONS);

    async function confirmDeparture() {
        const otherMembers = group.members.filter(member => !member.isSelf);
        const needsSuccessor = otherMembers.length > 0 && otherMembers.every(member => member.role !== 'admin');
        const isConfirmed = await confirm({
            title: t('leave.title', { groupName: getConversationTitle(t, group) }),
            message: t(needsSuccessor ? 'leave.lastAdminMessage' : 'leave.message'),
            confirmLabel: t('leave.confirm'),
        });
        if (isConfirmed) {
            departure.run();
        }
    }

    return (
        <>
            {group.isAdmin && (
                <ListSection title={t('joinPolicy.section')}>
                    <ListRow
                        icon="shield-account-outline"
                        title={t('joinPolicy.title')}
                        subtitle={t(`joinPolicy.${group.joinPolicy}.label`)}
                        isBusy={policyChange.isBusy}
                        onPress={policySheet.open}
                    />
                </ListSection>
            )}
            <ListSection>
                <ListRow
                    isDestructive
                    icon="logout"
                    title={t('leave.action')}
                    isBusy={departure.isBusy}
                    onPress={confirmDeparture}
                />
            </ListSection>
            <OptionSheet
                isVisible={policySheet.isVisible}
                onClose={policySheet.close}
                title={t('joinPolicy.title')}
                options={JOIN_POLICIES.map(value => ({
                    value,
                    label: t(`joinPolicy.${value}.label`),
                    description: t(`joinPolicy.${value}.description`),
                }))}
                value={group.joinPolicy}
                onChange={policyChange.run}
            />
        </>
    );
}
