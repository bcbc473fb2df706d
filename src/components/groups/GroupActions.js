import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionTiles from '~/components/contacts/ActionTiles';
import ListSection from '~/components/ListSection';
import SwitchRow from '~/components/SwitchRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { getOrCreateInviteLink, revokeInviteLink, setConversationMuted, setJoinPolicy } from '~/store/actions/groups';

import { getConversationTitle } from './conversationText';
import InviteSheet from './InviteSheet';

const ACTION_OPTIONS = { area: 'groups', showsSnackbar: true };

/** The tiles under a group's name, and the invite sheet that they open. An ordinary member can only mute. */
export default function GroupActions({ group }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const showSnackbar = useSnackbar();
    const { sharing } = useServices();
    const sheet = useDisclosure();
    const [link, setLink] = useState(null);

    /** Resolves to null if the group admits nobody by link and the user keeps it that way. */
    async function requestLink() {
        if (group.joinPolicy !== 'link') {
            const isConfirmed = await confirm({
                title: t('invite.enableTitle'),
                message: t('invite.enableMessage'),
                confirmLabel: t('invite.enableConfirm'),
                isDestructive: false,
            });
            if (!isConfirmed) {
                return null;
            }
            await dispatch(setJoinPolicy(group.id, 'link'));
        }
        return dispatch(getOrCreateInviteLink(group.id));
    }

    const linkSharing = useAsyncAction(async () => {
        const currentLink = await requestLink();
        if (currentLink) {
            await sharing.shareText(currentLink);
        }
    }, ACTION_OPTIONS);

    const codeDisplay = useAsyncAction(async () => {
        setLink(await requestLink());
        sheet.open();
    }, ACTION_OPTIONS);

    const revocation = useAsyncAction(async () => {
        sheet.close();
        const isConfirmed = await confirm({
            title: t('invite.revokeTitle'),
            message: t('invite.revokeMessage'),
            confirmLabel: t('invite.revokeConfirm'),
        });
        if (isConfirmed) {
            await dispatch(revokeInviteLink(group.id));
            showSnackbar({ message: t('invite.revoked') });
        }
    }, ACTION_OPTIONS);

    const muteToggle = useAsyncAction(() => dispatch(setConversationMuted(group.id, !group.isMuted)), ACTION_OPTIONS);

    if (!group.isAdmin) {
        return (
            <ListSection>
                <SwitchRow
                    icon="bell-off-outline"
                    title={t('info.mute')}
                    value={group.isMuted}
                    onValueChange={muteToggle.run}
                />
            </ListSection>
        );
    }
    return (
        <>
            <ActionTiles
                actions={[
                    {
                        icon: 'account-plus-outline',
                        label: t('actions.add'),
                        onPress: () => navigation.navigate('AddMembers', { conversationId: group.id }),
                    },
                    {
                        icon: 'link-variant',
                        label: t('info.inviteLink'),
                        isBusy: linkSharing.isBusy,
                        onPress: linkSharing.run,
                    },
                    { icon: 'qrcode', label: t('info.qrCode'), isBusy: codeDisplay.isBusy, onPress: codeDisplay.run },
                    {
                        icon: group.isMuted ? 'bell-outline' : 'bell-off-outline',
                        label: t(group.isMuted ? 'info.unmute' : 'info.mute'),
                        onPress: muteToggle.run,
                    },
                ]}
            />
            {link && (
                <InviteSheet
                    isVisible={sheet.isVisible}
                    onClose={sheet.close}
                    groupName={getConversationTitle(t, group)}
                    link={link}
                    onShare={linkSharing.run}
                    onRevoke={revocation.run}
                />
            )}
        </>
    );
}
