import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getSenderName, isPlaceholder } from '~/components/chat/messageSummary';
import ImageViewer from '~/components/files/ImageViewer';
import { useIsConcealed } from '~/components/media/useIsConcealed';
import { useMessageProtection } from '~/components/media/useMessageProtection';
import VideoViewer from '~/components/media/VideoViewer';
import ViewOnceViewer from '~/components/media/ViewOnceViewer';
import MediaOverlay from '~/components/MediaOverlay';
import OverlayMessage from '~/components/OverlayMessage';
import { canSaveFiles } from '~/global/chat/permissions';
import { getFileKind } from '~/global/files/fileKinds';
import { useGetChatMessageQuery } from '~/store/queries/chat';

function MessageViewer({ message, fileIndex, onClose }) {
    const { t } = useTranslation('media');
    const protection = useMessageProtection(message);
    const isConcealed = useIsConcealed(message);
    const viewerProps = { title: getSenderName(t, message), onClose };

    if (protection === 'pending') {
        return null;
    }
    if (protection === 'failed') {
        return (
            <MediaOverlay {...viewerProps}>
                <OverlayMessage icon="eye-off-outline" message={t('capture.failed')} />
            </MediaOverlay>
        );
    }
    if (message.viewOnce) {
        return <ViewOnceViewer {...viewerProps} messageId={message.id} />;
    }
    if (isConcealed) {
        return <MediaOverlay {...viewerProps} />;
    }
    if (message.kind === 'album' || getFileKind(message.files[0]) === 'image') {
        return (
            <ImageViewer
                {...viewerProps}
                files={message.files}
                initialIndex={fileIndex}
                hasActions={canSaveFiles(message)}
            />
        );
    }
    return <VideoViewer {...viewerProps} file={message.files[0]} hasActions={canSaveFiles(message)} />;
}

/** Shows the media of a message full screen, and closes when the message expires or is deleted. */
export default function ChatMediaScreen({ navigation, route }) {
    const { messageId, fileIndex } = route.params;
    const isFocused = useIsFocused();
    const { currentData: message, isError } = useGetChatMessageQuery(messageId);
    const isAvailable = Boolean(message) && !isPlaceholder(message);
    const isGone = isError || (message !== undefined && !isAvailable);

    useEffect(() => {
        if (isGone && isFocused) {
            navigation.goBack();
        }
    }, [isGone, isFocused, navigation]);

    return (
        isAvailable && <MessageViewer key={messageId} message={message} fileIndex={fileIndex} onClose={navigation.goBack} />
    );
}
