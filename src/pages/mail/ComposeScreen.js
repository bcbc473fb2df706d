import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ComposeForm from '~/components/compose/ComposeForm';
import DamagedDraft from '~/components/compose/DamagedDraft';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { getErrorText } from '~/global/i18n/errorText';
import { reportBackgroundError } from '~/global/logger';
import { openDraftEditor } from '~/store/actions/compose';

const NEW_MAIL_SOURCE = {};

export default function ComposeScreen({ navigation, route }) {
    const source = route.params ?? NEW_MAIL_SOURCE;
    const { t } = useTranslation('compose');
    const dispatch = useDispatch();
    const [opened, setOpened] = useState(null);
    const { editor, error } = opened?.source === source ? opened : {};

    useEffect(() => {
        const opening = dispatch(openDraftEditor(source, t)).then(
            openedEditor => ({ source, editor: openedEditor }),
            openError => ({ source, error: openError }),
        );
        opening.then(setOpened);
        return () => {
            opening.then(result => result.editor?.close()).catch(reportBackgroundError);
        };
    }, [dispatch, source, t]);

    function renderError() {
        if (error.code === 'draft_unreadable') {
            return <DamagedDraft draftId={source.draftId} />;
        }
        return (
            <EmptyState
                icon="email-remove-outline"
                title={t('cannotOpen')}
                message={getErrorText(error, 'compose')}
                actionLabel={t('titles.new')}
                onAction={() => navigation.replace('Compose')}
            />
        );
    }

    if (editor) {
        return <ComposeForm editor={editor} />;
    }
    return (
        <Screen>
            <Header leading="close" />
            {error && renderError()}
        </Screen>
    );
}
