import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { useSnackbar } from '~/hooks/useSnackbar';
import { createChatDraftEditor, reportTyping } from '~/store/actions/chat';
import { useGetChatDraftQuery } from '~/store/queries/chat';

/** Returns `[text, changeText]` for a chat's unsent text. A change is saved as the draft and reported as typing. */
export function useDraftText(conversationId) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { data: savedText = '' } = useGetChatDraftQuery(conversationId);
    const [typedText, setTypedText] = useState(null);
    const editorRef = useRef(null);

    useEffect(() => {
        const onSaveError = () => showSnackbar({ message: t('errors.device_storage_failed') });
        const editor = dispatch(createChatDraftEditor({ conversationId, onSaveError }));
        editorRef.current = editor;
        return () => {
            editor.close();
        };
    }, [conversationId, dispatch, showSnackbar, t]);

    function changeText(text) {
        setTypedText(text);
        editorRef.current.setText(text);
        dispatch(reportTyping(conversationId, text !== '')).catch(reportBackgroundError);
    }

    return [typedText ?? savedText, changeText];
}
