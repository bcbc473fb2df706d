import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import { useBlockToggle } from '~/components/contacts/useBlockToggle';
import PlanBanner from '~/components/PlanBanner';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { spacing } from '~/global/theme';
import { usePlanStatus } from '~/hooks/usePlanStatus';

import RequestBar from './RequestBar';
import { useDeleteChat } from './useDeleteChat';

/** Shows `children`, the composer, or else the reason why the user cannot send. */
export default function ChatFooter({ conversation, children }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const planStatus = usePlanStatus();
    const toggleBlock = useBlockToggle();
    const deletion = useDeleteChat(conversation, () => goBackIfFocused(navigation));
    const { state, peer } = conversation;

    if (!conversation.canSend) {
        const reason = state === 'active' ? 'peerDeleted' : 'formerMember';
        return (
            <Banner
                icon="account-off-outline"
                message={t(`footer.${reason}`)}
                actionLabel={t('menu.deleteChat')}
                onAction={deletion.run}
                style={styles.notice}
            />
        );
    }
    if (peer?.isBlocked) {
        return (
            <Banner
                icon="cancel"
                message={t('footer.blocked', { name: peer.displayName })}
                actionLabel={t('footer.unblock')}
                onAction={() => toggleBlock(peer)}
                style={styles.notice}
            />
        );
    }
    if (conversation.isRequest) {
        return <RequestBar conversation={conversation} />;
    }
    return ['full', 'expired'].includes(planStatus?.warning) ? <PlanBanner area="chat" style={styles.notice} /> : children;
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
