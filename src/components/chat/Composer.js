import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '~/components/IconButton';
import AttachButton from '~/components/media/AttachButton';
import TimerButton from '~/components/media/TimerButton';
import VoiceInputRow from '~/components/media/VoiceInputRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDisclosure } from '~/hooks/useDisclosure';
import { sendMessage } from '~/store/actions/chat';
import { sendAttachments } from '~/store/actions/media';
import { useGetChatTimerQuery } from '~/store/queries/media';

import ComposerField from './ComposerField';
import ComposerTarget from './ComposerTarget';
import { useDraftText } from './useDraftText';

// Below this window width the field has no room for the camera button, which the attachment sheet also offers.
const CAMERA_BUTTON_MIN_WIDTH = 360;

export default function Composer({ conversationId, autoFocus, replyToId, onCancelReply, onSent }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const inputRef = useRef(null);
    const [text, changeText] = useDraftText(conversationId);
    const { data: expiresAfterSec = null } = useGetChatTimerQuery(conversationId);
    const [sentAlbumCount, setSentAlbumCount] = useState(0);
    const camera = useDisclosure();
    const hasText = text.trim() !== '';
    const showsCameraButton = useWindowDimensions().width >= CAMERA_BUTTON_MIN_WIDTH && !hasText;

    useEffect(() => {
        if (replyToId) {
            inputRef.current?.focus();
        }
    }, [replyToId]);

    async function sendFields(fields) {
        const send = fields.files ? sendAttachments : sendMessage;
        await dispatch(send({ conversationId, replyToId, expiresAfterSec, ...fields }));
        // The photo review took the typed text as its caption, and its Send button covered the microphone.
        if (fields.kind === 'album') {
            changeText('');
            setSentAlbumCount(count => count + 1);
        }
        onSent();
    }

    async function sendText() {
        // The field empties first, so that typing can continue at once.
        changeText('');
        try {
            await sendFields({ text });
        } catch (error) {
            changeText(text);
            throw error;
        }
    }

    const textSending = useAsyncAction(sendText, { area: 'chat', showsSnackbar: true });
    const sendButton = (
        <IconButton icon="send" variant="filled" size={22} label={t('composer.send')} onPress={textSending.run} />
    );

    return (
        <View>
            {replyToId && (
                <ComposerTarget
                    messageId={replyToId}
                    icon="reply"
                    cancelLabel={t('composer.cancelReply')}
                    onCancel={onCancelReply}
                />
            )}
            <VoiceInputRow sendButton={hasText && sendButton} recordButtonKey={sentAlbumCount} onSend={sendFields}>
                <AttachButton camera={camera} expiresAfterSec={expiresAfterSec} initialCaption={text} onSend={sendFields} />
                <ComposerField ref={inputRef} autoFocus={autoFocus} value={text} onChangeText={changeText}>
                    <TimerButton conversationId={conversationId} expiresAfterSec={expiresAfterSec} />
                    {showsCameraButton && (
                        <IconButton
                            icon="camera-outline"
                            size={22}
                            color="onSurfaceVariant"
                            label={t('media:attach.camera')}
                            onPress={camera.open}
                        />
                    )}
                </ComposerField>
            </VoiceInputRow>
        </View>
    );
}
