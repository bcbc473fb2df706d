import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import FormField from '~/components/FormField';
import { normalizeUsername } from '~/global/security/credentialRules';
import { selectSessionStatus } from '~/store/reducers/session';

import UsernameField from './UsernameField';

/** The form field `username`. It is fixed after a session expires, because another account's sign-in would erase the outbox. */
export default function ExistingUsernameField(fieldProps) {
    const { t } = useTranslation('auth');
    const isSessionExpired = useSelector(selectSessionStatus) === 'expired';

    return (
        <FormField
            component={UsernameField}
            name="username"
            rules={{ validate: text => normalizeUsername(text) !== '' || t('fields.usernameRequired') }}
            readOnly={isSessionExpired}
            {...fieldProps}
        />
    );
}
