import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FOLDER_ICONS } from '~/components/mail/folderIcons';
import MailRow from '~/components/mail/MailRow';
import SwipeableRow, { getSwipeAccessibilityProps } from '~/components/SwipeableRow';

import { useDraftDeletion } from './useDraftDeletion';

/** A press opens the draft, unless `onPress` replaces that. */
function DraftRow({ row, isSwipeEnabled, onPress, ...rowProps }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const deletion = useDraftDeletion([row.id]);
    const deleteAction = { icon: FOLDER_ICONS.trash, label: t('actions.delete'), tone: 'error', onTrigger: deletion.run };
    const openDraft = () => navigation.navigate('Compose', { draftId: row.id });

    return (
        <SwipeableRow swipeLeftAction={deleteAction} isEnabled={isSwipeEnabled}>
            <MailRow
                row={row}
                onPress={onPress ?? openDraft}
                {...rowProps}
                {...getSwipeAccessibilityProps([deleteAction])}
            />
        </SwipeableRow>
    );
}

export default memo(DraftRow);
