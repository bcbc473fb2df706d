import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { find as findLinks } from 'linkifyjs';
import { useTranslation } from 'react-i18next';

import { useMediaStatus } from '~/components/media/useMediaStatus';
import { getSwipeAccessibilityProps } from '~/components/SwipeableRow';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getAvatarColors, radii, spacing, useTheme } from '~/global/theme';

import { getBubbleColors } from './bubbleColors';
import { MessageActionsContext } from './MessageActionsContext';
import MessageBody from './MessageBody';
import MessagePlaceholder from './MessagePlaceholder';
import MessageQuote from './MessageQuote';
import { getMessageSummary, isPlaceholder } from './messageSummary';

const LONG_PRESS_DELAY_MS = 300;

function getCornerStyle({ message, joinsPrevious, joinsNext }) {
    const side = message.isOutgoing ? 'Right' : 'Left';
    return {
        [`borderTop${side}Radius`]: joinsPrevious ? radii.bubbleJoint : radii.bubble,
        [`borderBottom${side}Radius`]: joinsNext ? radii.bubbleJoint : radii.bubble,
    };
}

function getPlaceholder(t, message, mediaStatus) {
    if (isPlaceholder(message)) {
        return getMessageSummary(t, message);
    }
    const hasVisibleCaption = message.text !== '' && !message.viewOnce;
    return mediaStatus.isUnavailable && !hasVisibleCaption
        ? { icon: 'clock-remove-outline', text: t('media:expired') }
        : null;
}

export default function MessageBubble({ item, showsSender, isReplyEnabled, onQuotePress }) {
    const { t } = useTranslation('chat');
    const { colors, dark } = useTheme();
    const { openMenu, openLink, openSender, startReply } = useContext(MessageActionsContext);
    const { message } = item;
    const mediaStatus = useMediaStatus(message);
    const placeholder = getPlaceholder(t, message, mediaStatus);
    const bubbleColors = getBubbleColors(message.isOutgoing);
    const showMenu = () => openMenu(message);
    const showQuote = () => onQuotePress(message.quote);
    const pressableProps = {
        delayLongPress: LONG_PRESS_DELAY_MS,
        onLongPress: showMenu,
        ...getSwipeAccessibilityProps([
            { label: t('message.options'), onTrigger: showMenu },
            isReplyEnabled && { label: t('message.reply'), onTrigger: () => startReply(message) },
            message.quote && { label: t('message.showQuoted'), onTrigger: showQuote },
            ...findLinks(message.viewOnce ? '' : message.text, { defaultProtocol: 'https' }).map(({ value, href }) => ({
                label: t('message.openLink', { link: value }),
                onTrigger: () => openLink(href),
            })),
        ]),
    };

    if (placeholder) {
        // The chat shows no key notice for a former member or a blocked peer; the sender's screen does.
        const isReviewable = message.contentState === 'untrusted' && message.sender.hasKeyChanged;
        return (
            <Pressable
                {...pressableProps}
                role={isReviewable ? 'button' : 'article'}
                onPress={isReviewable ? () => openSender(message) : undefined}
                style={({ pressed }) => [styles.container, pressed && styles.pressed]}
            >
                <MessagePlaceholder
                    icon={placeholder.icon}
                    label={isReviewable ? t('message.reviewKeyChange') : placeholder.text}
                />
            </Pressable>
        );
    }
    const cornerStyle = getCornerStyle(item);
    const bubbleStyle = [styles.container, styles.bubble, cornerStyle, { backgroundColor: colors[bubbleColors.background] }];
    return (
        // A media bubble has controls of its own, which an accessible parent would hide from screen readers.
        <Pressable
            {...pressableProps}
            role="article"
            accessible={message.kind === 'text'}
            style={({ pressed }) => [bubbleStyle, pressed && styles.pressed]}
        >
            {showsSender && (
                <Text
                    variant="secondary"
                    weight="semibold"
                    numberOfLines={1}
                    style={[
                        styles.sender,
                        message.kind === 'text' && !message.replyToId && styles.senderAboveText,
                        { color: getAvatarColors(message.sender.address, dark).foreground },
                    ]}
                >
                    {message.sender.displayName}
                </Text>
            )}
            {Boolean(message.replyToId) && (
                <Touchable
                    accessibilityHint={t('message.showQuoted')}
                    disabled={!message.quote}
                    onPress={showQuote}
                    onLongPress={showMenu}
                    style={[styles.quote, { backgroundColor: colors[bubbleColors.inset] }]}
                >
                    <MessageQuote message={message.quote} color={bubbleColors.text} />
                </Touchable>
            )}
            <MessageBody message={message} status={mediaStatus} cornerStyle={cornerStyle} pressableProps={pressableProps} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    container: { maxWidth: '100%' },
    bubble: { borderRadius: radii.bubble, overflow: 'hidden' },
    pressed: { opacity: 0.85 },
    sender: { paddingHorizontal: spacing.md, paddingTop: 6, textAlign: 'left' },
    senderAboveText: { marginBottom: -spacing.sm },
    quote: {
        marginHorizontal: spacing.sm,
        marginTop: spacing.sm,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: radii.tile,
    },
});
