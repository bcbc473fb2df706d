import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import ConnectionBanner from '~/components/ConnectionBanner';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import ProfileHeading, { PROFILE_AVATAR_SIZE } from '~/components/contacts/ProfileHeading';
import ProfileSkeleton from '~/components/contacts/ProfileSkeleton';
import ErrorState from '~/components/ErrorState';
import ConversationAvatar from '~/components/groups/ConversationAvatar';
import { getConversationTitle } from '~/components/groups/conversationText';
import GroupActions from '~/components/groups/GroupActions';
import GroupSettings from '~/components/groups/GroupSettings';
import MemberSection from '~/components/groups/MemberSection';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import TextPromptDialog from '~/components/TextPromptDialog';
import { MAX_GROUP_NAME_LENGTH } from '~/global/groups/groups';
import { spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { renameGroup } from '~/store/actions/groups';
import { useGetConversationQuery } from '~/store/queries/groups';

export default function GroupInfoScreen({ route }) {
    const { conversationId } = route.params;
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const renameDialog = useDisclosure();
    const { data: group, error, refetch } = useGetConversationQuery(conversationId);

    function renderContent() {
        if (error || group === null) {
            return <ErrorState error={error ?? { code: 'not_found' }} onRetry={refetch} />;
        }
        return group ? <GroupDetails group={group} /> : <ProfileSkeleton />;
    }

    return (
        <Screen>
            <Header
                actions={[
                    group?.isAdmin && { icon: 'pencil-outline', label: t('rename.title'), onPress: renameDialog.open },
                ]}
            />
            <ConnectionBanner offlineMessage={t('offline')} style={styles.banner} />
            {renderContent()}
            <TextPromptDialog
                isVisible={renameDialog.isVisible}
                onClose={renameDialog.close}
                title={t('rename.title')}
                label={t('nameField.label')}
                initialValue={group?.title}
                maxLength={MAX_GROUP_NAME_LENGTH}
                selectTextOnFocus
                area="groups"
                onSubmit={name => dispatch(renameGroup(conversationId, name))}
            />
        </Screen>
    );
}

function GroupDetails({ group }) {
    const { t } = useTranslation('groups');
    const isMember = group.state === 'active';

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <ProfileHeading
                avatar={<ConversationAvatar conversation={group} size={PROFILE_AVATAR_SIZE} />}
                title={getConversationTitle(t, group)}
                subtitle={isMember ? t('summary', { count: group.memberCount }) : t(`events.${group.state}`)}
            />
            {isMember ? (
                <>
                    <GroupActions group={group} />
                    <KeyChangeNotice isInline addresses={group.members.map(member => member.address)} />
                    <MemberSection group={group} />
                    <GroupSettings group={group} />
                </>
            ) : (
                <Banner isInline icon="information-outline" message={t('info.formerMember')} />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
