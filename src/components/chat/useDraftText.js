import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { reportTyping, saveChatDraft } from '~/store/actions/chat';
import { useGetChatDraftQuery } from '~/store/queries/chat';

const SAVE_DELAY_MS = 400;

/** Returns `[text, changeText]` for a chat's unsent text. A change is saved as the draft and reported as typing. */
export function useDraftText(conversationId) {
    const dispatch = useDispatch();
    const { data: savedText = '' } = useGetChatDraftQuery(conversationId);
    const [typedText, setTypedText] = useState(null);
    const saveTimerRef = useRef(null);

    async function saveDraft(text) {
        clearTimeout(saveTimerRef.current);
        saveTimerRef.current = null;
        try {
            await dispatch(saveChatDraft(conversationId, text));
        } catch (error) {
            reportBackgroundError(error);
        }
    }

    function changeText(text) {
        setTypedText(text);
        clearTimeout(saveTimerRef.current);
        saveTimerRef.current = setTimeout(() => saveDraft(text), text ? SAVE_DELAY_MS : 0);
        dispatch(reportTyping(conversationId, text !== '')).catch(reportBackgroundError);
    }

    const savePendingDraft = useEffectEvent(() => saveTimerRef.current !== null && saveDraft(typedText));
    useEffect(() => () => savePendingDraft(), []);

    return [typedText ?? savedText, changeText];
}
