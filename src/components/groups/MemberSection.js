import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Badge from '~/components/Badge';
import Button from '~/components/Button';
import PersonRow from '~/components/contacts/PersonRow';
import ListSection from '~/components/ListSection';
import { compareDisplayNames } from '~/global/contacts/people';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useDisclosure } from '~/hooks/useDisclosure';
import { promoteMember, removeMember } from '~/store/actions/groups';

import MemberSheet from './MemberSheet';
import { useDirectChatStart } from './useDirectChatStart';

const COLLAPSED_MEMBER_COUNT = 8;

/** Orders the user first, then the admins, then everyone else by name. */
function compareListedMembers(first, second) {
    const isAdmin = member => member.role === 'admin';
    return second.isSelf - first.isSelf || isAdmin(second) - isAdmin(first) || compareDisplayNames(first, second);
}

export default function MemberSection({ group }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const sheet = useDisclosure();
    const [isExpanded, setIsExpanded] = useState(false);
    const [selectedMember, setSelectedMember] = useState(null);
    const change = useAsyncAction(changeMember => dispatch(changeMember(group.id, selectedMember.accountId)), {
        area: 'groups',
        showsSnackbar: true,
    });
    const chatStart = useDirectChatStart();
    const isBusy = change.isBusy || chatStart.isBusy;
    const members = [...group.members].sort(compareListedMembers);
    const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);

    function selectMember(member) {
        setSelectedMember(member);
        sheet.open();
    }

    async function confirmPromotion() {
        const isConfirmed = await confirm({
            title: t('member.promoteTitle', { name: selectedMember.displayName }),
            message: t('member.promoteMessage'),
            confirmLabel: t('member.promoteConfirm'),
            isDestructive: false,
        });
        if (isConfirmed) {
            change.run(promoteMember);
        }
    }

    async function confirmRemoval() {
        const title = t('member.removeTitle', { name: selectedMember.displayName });
        if (await confirm({ title, message: t('member.removeMessage'), confirmLabel: t('actions.remove') })) {
            change.run(removeMember);
        }
    }

    return (
        <ListSection title={t('info.members')}>
            {visibleMembers.map(member => (
                <PersonRow
                    key={member.address}
                    person={member}
                    trailing={member.role === 'admin' && <Badge tone="accent" label={t('member.admin')} />}
                    isBusy={isBusy && member.address === selectedMember.address}
                    disabled={isBusy}
                    onPress={member.isSelf ? undefined : selectMember}
                />
            ))}
            {visibleMembers.length < members.length && (
                <Button
                    variant="text"
                    label={t('info.showAllMembers', { memberCount: members.length })}
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {selectedMember && (
                <MemberSheet
                    isVisible={sheet.isVisible}
                    onClose={sheet.close}
                    member={selectedMember}
                    canManage={group.isAdmin}
                    onStartChat={() => chatStart.run(selectedMember.address)}
                    onPromote={confirmPromotion}
                    onRemove={confirmRemoval}
                />
            )}
        </ListSection>
    );
}
