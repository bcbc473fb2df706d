import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '~/components/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { sendMessage } from '~/store/actions/chat';

import ComposerField from './ComposerField';
import { composerStyles } from './composerStyles';
import ComposerTarget from './ComposerTarget';
import { useDraftText } from './useDraftText';

export default function Composer({ conversationId, replyToId, onCancelReply, onSent }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const inputRef = useRef(null);
    const [text, changeText] = useDraftText(conversationId);

    useEffect(() => {
        if (replyToId) {
            inputRef.current?.focus();
        }
    }, [replyToId]);

    async function sendFields(fields) {
        await dispatch(sendMessage({ conversationId, replyToId, ...fields }));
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
            <View style={composerStyles.inputRow}>
                <ComposerField ref={inputRef} value={text} onChangeText={changeText} />
                <IconButton
                    icon="send"
                    variant="filled"
                    size={22}
                    label={t('composer.send')}
                    disabled={!text.trim()}
                    onPress={textSending.run}
                />
            </View>
        </View>
    );
}
