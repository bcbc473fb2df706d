import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '~/components/EmptyState';
import { goBackIfFocused } from '~/global/focusedNavigation';

import { useDraftDeletion } from './useDraftDeletion';

export default function DamagedDraft({ draftId }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const deletion = useDraftDeletion([draftId], { onDeleted: () => goBackIfFocused(navigation) });

    return (
        <EmptyState
            icon="email-remove-outline"
            title={t('damagedDraft.title')}
            message={t('damagedDraft.message')}
            actionLabel={t('damagedDraft.delete')}
            onAction={deletion.run}
        />
    );
}
