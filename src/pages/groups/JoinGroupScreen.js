import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ProfileHeading, { PROFILE_AVATAR_SIZE } from '~/components/contacts/ProfileHeading';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import ConversationAvatar from '~/components/groups/ConversationAvatar';
import InviteSkeleton from '~/components/groups/InviteSkeleton';
import { showChat } from '~/components/groups/showChat';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import SubmitButton from '~/components/SubmitButton';
import { MAX_MEMBER_COUNT } from '~/global/groups/groups';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { joinGroup } from '~/store/actions/groups';
import { usePreviewInviteQuery } from '~/store/queries/groups';

const REFUSAL_ICONS = {
    invite_malformed: 'link-variant-remove',
    invite_revoked: 'link-variant-off',
    group_closed: 'lock-outline',
    group_full: 'account-group-outline',
    removed_from_group: 'account-cancel-outline',
};

export default function JoinGroupScreen({ navigation, route }) {
    const { link } = route.params;
    const { t } = useTranslation('groups');

    return (
        <Screen>
            <Header leading="close" title={t('join.title')} />
            <Invitation key={link} link={link} navigation={navigation} />
        </Screen>
    );
}

function Invitation({ link, navigation }) {
    const { t } = useTranslation('groups');
    const dispatch = useDispatch();
    const { data: preview, isFetching, error, refetch } = usePreviewInviteQuery(link, { refetchOnMountOrArgChange: true });
    const join = useAsyncAction(async () => showChat(navigation, await dispatch(joinGroup(link))), { area: 'groups' });
    const errorCode = (join.error ?? error)?.code;

    if (isFetching) {
        return <InviteSkeleton />;
    }
    if (errorCode in REFUSAL_ICONS) {
        return (
            <EmptyState
                tone="warning"
                icon={REFUSAL_ICONS[errorCode]}
                title={t(`join.refusals.${errorCode}.title`)}
                message={t(`join.refusals.${errorCode}.message`, { limit: MAX_MEMBER_COUNT })}
                actionIcon="qrcode-scan"
                actionLabel={t('join.tryAnother')}
                onAction={() => navigation.replace('ScanCode')}
            />
        );
    }
    if (error) {
        return <ErrorState error={error} area="groups" onRetry={refetch} />;
    }
    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                <ProfileHeading
                    avatar={
                        <ConversationAvatar
                            conversation={{ id: preview.conversationId, type: 'group' }}
                            size={PROFILE_AVATAR_SIZE}
                        />
                    }
                    title={preview.name}
                    subtitle={t('summary', { count: preview.memberCount })}
                />
                <ListSection>
                    {preview.isMember ? (
                        <ListRow icon="check-circle-outline" title={t('join.alreadyMember')} />
                    ) : (
                        <>
                            <ListRow icon="eye-outline" title={t('join.addressNote')} />
                            <ListRow icon="history" title={t('join.historyNote')} />
                        </>
                    )}
                </ListSection>
            </ScrollView>
            <View style={styles.footer}>
                <SubmitButton label={t(preview.isMember ? 'join.open' : 'join.submit')} action={join} onPress={join.run} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
