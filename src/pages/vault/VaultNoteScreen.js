import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import NoteForm from '~/components/vault/NoteForm';
import VaultPrivacyCover from '~/components/vault/VaultPrivacyCover';
import { openNoteEditor } from '~/store/actions/vault';
import { useGetVaultStatusQuery } from '~/store/queries/vault';

function NoteLoader({ itemId, onRetry }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const [editor, setEditor] = useState(null);
    const [loadError, setLoadError] = useState(null);
    const [lastSave, setLastSave] = useState(null);

    useEffect(() => {
        const opening = dispatch(openNoteEditor({ itemId, onSaveResult: setLastSave })).catch(setLoadError);
        opening.then(setEditor);
        return () => {
            opening.then(openedEditor => openedEditor?.close());
        };
    }, [dispatch, itemId]);

    if (editor) {
        return <NoteForm editor={editor} lastSave={lastSave} />;
    }
    return (
        <>
            <Header title={t('item.note')} />
            {loadError ? (
                <ErrorState error={loadError} area="vault" onRetry={onRetry} />
            ) : (
                <SkeletonRows rowCount={2} lineCount={3} avatarSize={0} />
            )}
        </>
    );
}

export default function VaultNoteScreen({ navigation, route }) {
    const { data: status } = useGetVaultStatusQuery();
    const isFocused = useIsFocused();
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (isFocused && status && status !== 'unlocked') {
            navigation.goBack();
        }
    }, [isFocused, navigation, status]);

    return (
        <Screen avoidsKeyboard>
            {status === 'unlocked' && (
                <NoteLoader key={retryCount} itemId={route.params.itemId} onRetry={() => setRetryCount(retryCount + 1)} />
            )}
            <VaultPrivacyCover />
        </Screen>
    );
}
