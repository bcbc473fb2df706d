import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '~/components/IconButton';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useBackHandler } from '~/hooks/useBackHandler';
import { editMessage } from '~/store/actions/chat';

import ComposerField from './ComposerField';
import { composerStyles } from './composerStyles';
import ComposerTarget from './ComposerTarget';

/** Replaces the composer while `message` is edited, which leaves the chat's draft as it is. */
export default function EditComposer({ message, onClose }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const [text, setText] = useState(message.text);
    // Only the initial selection is controlled: the caret starts at the end of the text.
    const [selection, setSelection] = useState({ start: text.length, end: text.length });
    const saving = useAsyncAction(
        async () => {
            await dispatch(editMessage(message.id, text));
            onClose();
        },
        { area: 'chat', showsSnackbar: true },
    );
    useBackHandler(true, onClose);

    return (
        <View>
            <ComposerTarget
                messageId={message.id}
                icon="pencil"
                title={t('composer.editing')}
                cancelLabel={t('composer.cancelEdit')}
                onCancel={onClose}
            />
            <View style={composerStyles.inputRow}>
                <ComposerField
                    autoFocus
                    aria-label={t('composer.editing')}
                    value={text}
                    selection={selection}
                    onFocus={() => setSelection(undefined)}
                    onChangeText={setText}
                />
                <IconButton
                    icon="check"
                    variant="filled"
                    label={t('actions.save')}
                    disabled={!text.trim()}
                    onPress={saving.run}
                />
            </View>
        </View>
    );
}
