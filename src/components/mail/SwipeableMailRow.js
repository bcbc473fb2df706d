import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import SwipeableRow, { getSwipeAccessibilityProps } from '~/components/SwipeableRow';

import { FOLDER_ICONS } from './folderIcons';
import MailRow from './MailRow';
import { useMailActions } from './useMailActions';

function SwipeableMailRow({ row, isSwipeEnabled, getMailIds, ...rowProps }) {
    const { t } = useTranslation('mail');
    const mailActions = useMailActions();
    const deleteAction = {
        icon: FOLDER_ICONS.trash,
        label: t('actions.delete'),
        tone: 'error',
        onTrigger: async () => mailActions.remove(await getMailIds([row.id])),
    };
    const readAction = row.isUnread
        ? {
              icon: 'email-open-outline',
              label: t('mailActions.markRead'),
              onTrigger: async () => mailActions.setRead(await getMailIds([row.id]), true),
          }
        : {
              icon: 'email-outline',
              label: t('mailActions.markUnread'),
              onTrigger: () => mailActions.setRead([row.id], false),
          };

    return (
        <SwipeableRow swipeLeftAction={deleteAction} swipeRightAction={readAction} isEnabled={isSwipeEnabled}>
            <MailRow row={row} {...rowProps} {...getSwipeAccessibilityProps([deleteAction, readAction])} />
        </SwipeableRow>
    );
}

// Each query returns new row objects, so rows are compared by their fields.
function arePropsEqual({ row: previousRow, ...previousProps }, { row: nextRow, ...nextProps }) {
    return shallowEqual(previousRow, nextRow) && shallowEqual(previousProps, nextProps);
}

export default memo(SwipeableMailRow, arePropsEqual);
