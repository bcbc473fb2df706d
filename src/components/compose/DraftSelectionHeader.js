import { useTranslation } from 'react-i18next';

import { FOLDER_ICONS } from '~/components/mail/folderIcons';
import SelectionHeader from '~/components/mail/SelectionHeader';

import { useDraftDeletion } from './useDraftDeletion';

export default function DraftSelectionHeader({ selection }) {
    const { t } = useTranslation('mail');
    const deletion = useDraftDeletion(selection.selectedRows.map(row => row.id));
    const actions = [
        { icon: 'checkbox-multiple-marked-outline', label: t('mailActions.selectAll'), onPress: selection.selectAll },
        { icon: FOLDER_ICONS.trash, label: t('actions.delete'), onPress: deletion.run },
    ];

    return <SelectionHeader selection={selection} actions={actions} />;
}
