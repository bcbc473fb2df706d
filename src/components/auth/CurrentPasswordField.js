import { useTranslation } from 'react-i18next';

import FormField from '~/components/FormField';
import PasswordField from '~/components/PasswordField';

/** A required form field for the account's existing password. */
export default function CurrentPasswordField(fieldProps) {
    const { t } = useTranslation('auth');

    return (
        <FormField
            component={PasswordField}
            rules={{ required: t('fields.passwordRequired') }}
            label={t('fields.password')}
            returnKeyType="go"
            {...fieldProps}
        />
    );
}
