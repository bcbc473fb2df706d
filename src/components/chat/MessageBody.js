import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import AlbumBody from '~/components/media/AlbumBody';
import FileBody from '~/components/media/FileBody';
import ProtectedContent from '~/components/media/ProtectedContent';
import ViewOnceBody from '~/components/media/ViewOnceBody';
import VoiceBody from '~/components/media/VoiceBody';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import { getBubbleColors } from './bubbleColors';
import MessageText from './MessageText';

const BODIES_BY_KIND = { text: MessageText, album: AlbumBody, voice: VoiceBody, file: FileBody };

/** A caption outlives its media. */
function ExpiredMediaCaption({ message }) {
    const { t } = useTranslation('media');
    const color = getBubbleColors(message.isOutgoing).secondaryText;

    return (
        <>
            <View style={styles.expiryNote}>
                <Icon name="clock-remove-outline" size={18} color={color} />
                <Text variant="secondary" color={color}>
                    {t('expired')}
                </Text>
            </View>
            <MessageText message={message} />
        </>
    );
}

/**
 * The content of a bubble, below the sender's name and the quote. `status` comes from `useMediaStatus`.
 * `cornerStyle` holds the bubble's corner radii on the sender's side.
 * `pressableProps` give each control inside the bubble's long press and accessibility actions.
 */
export default function MessageBody({ message, status, cornerStyle, pressableProps }) {
    const AvailableBody = message.viewOnce ? ViewOnceBody : BODIES_BY_KIND[message.kind];
    const Body = status.isUnavailable ? ExpiredMediaCaption : AvailableBody;
    const body = <Body message={message} status={status} cornerStyle={cornerStyle} pressableProps={pressableProps} />;

    return message.expiresAfterSec ? <ProtectedContent message={message}>{body}</ProtectedContent> : body;
}

const styles = StyleSheet.create({
    expiryNote: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.sm,
    },
});
