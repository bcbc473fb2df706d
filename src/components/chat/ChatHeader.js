import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import VerifiedMark from '~/components/contacts/VerifiedMark';
import ConversationAvatar from '~/components/groups/ConversationAvatar';
import { getConversationTitle } from '~/components/groups/conversationText';
import Header from '~/components/Header';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { radii, sizes, spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';

import { getChatInfoRoute } from './chatInfoRoute';
import ChatMenu from './ChatMenu';
import { useTypingText } from './useTypingText';

const AVATAR_SIZE = 38;

export default function ChatHeader({ conversation }) {
    const { t } = useTranslation('chat');
    const navigation = useNavigation();
    const menu = useDisclosure();
    const typingText = useTypingText(conversation);
    const infoRoute = getChatInfoRoute(conversation);
    const showsMemberCount = conversation.type === 'group' && conversation.canSend;

    return (
        <>
            <Header hasDivider actions={[{ icon: 'dots-vertical', label: t('actions.more'), onPress: menu.open }]}>
                <Touchable disabled={!infoRoute} onPress={() => navigation.navigate(...infoRoute)} style={styles.identity}>
                    <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
                    <View style={styles.texts}>
                        <View style={styles.titleLine}>
                            <Text weight="semibold" numberOfLines={1} style={styles.title}>
                                {getConversationTitle(t, conversation)}
                            </Text>
                            {conversation.peer?.isVerified && <VerifiedMark />}
                            {conversation.isMuted && <Icon name="bell-off-outline" size={16} label={t('row.muted')} />}
                        </View>
                        <Text variant="caption" color={typingText ? 'primary' : 'onSurfaceVariant'} numberOfLines={1}>
                            {typingText ??
                                t(showsMemberCount ? 'groupSubtitle' : 'encrypted', { count: conversation.memberCount })}
                        </Text>
                    </View>
                </Touchable>
            </Header>
            <ChatMenu
                conversation={conversation}
                isVisible={menu.isVisible}
                onClose={menu.close}
                onDeleted={() => goBackIfFocused(navigation)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    identity: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        borderRadius: radii.tile,
    },
    texts: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
});
