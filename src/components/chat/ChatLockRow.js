import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import SwitchRow from '~/components/SwitchRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { setChatLockEnabled } from '~/store/actions/chat';

export default function ChatLockRow({ isEnabled = false }) {
    const { t } = useTranslation('chat');
    const dispatch = useDispatch();
    const promptTexts = { promptMessage: t('lock.settingPrompt'), cancelLabel: t('actions.cancel') };
    const update = useAsyncAction(value => dispatch(setChatLockEnabled(value, promptTexts)), {
        area: 'chat',
        showsSnackbar: true,
    });

    return <SwitchRow icon="fingerprint" title={t('lock.setting')} value={isEnabled} onValueChange={update.run} />;
}
