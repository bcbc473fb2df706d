import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ChatLockRow from '~/components/chat/ChatLockRow';
import ListSection from '~/components/ListSection';
import OptionRow from '~/components/OptionRow';
import SwitchRow from '~/components/SwitchRow';
import { AUDIENCES } from '~/global/contacts/privacy';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePreference } from '~/hooks/usePreference';
import { updatePrivacySettings } from '~/store/actions/contacts';
import { useGetPrivacySettingsQuery } from '~/store/queries/contacts';

export default function ChatPrivacySection() {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const { data: settings } = useGetPrivacySettingsQuery();
    const [sendsReadReceipts, setSendsReadReceipts] = usePreference('sendReadReceipts');
    const [sendsTypingIndicator, setSendsTypingIndicator] = usePreference('sendTypingIndicator');
    const update = useAsyncAction(changes => dispatch(updatePrivacySettings(changes)), { showsSnackbar: true });
    const options = AUDIENCES.map(value => ({
        value,
        label: t(`privacy.audiences.${value}`),
        description: value === 'contacts' ? t('privacy.contactsAudience') : undefined,
    }));

    return (
        <ListSection title={t('privacy.title')}>
            <OptionRow
                icon="message-outline"
                title={t('privacy.whoCanMessage')}
                description={t('privacy.whoCanMessageDescription')}
                options={options}
                value={settings?.whoCanMessage}
                onChange={whoCanMessage => update.run({ whoCanMessage })}
            />
            <OptionRow
                icon="account-group-outline"
                title={t('privacy.whoCanAddToGroups')}
                description={t('privacy.whoCanAddToGroupsDescription')}
                options={options}
                value={settings?.whoCanAddToGroups}
                onChange={whoCanAddToGroups => update.run({ whoCanAddToGroups })}
            />
            <ChatLockRow isEnabled={settings?.biometricLock} />
            <SwitchRow
                icon="check-all"
                title={t('privacy.readReceipts')}
                value={sendsReadReceipts}
                onValueChange={setSendsReadReceipts}
            />
            <SwitchRow
                icon="message-processing-outline"
                title={t('privacy.typingIndicator')}
                value={sendsTypingIndicator}
                onValueChange={setSendsTypingIndicator}
            />
        </ListSection>
    );
}
