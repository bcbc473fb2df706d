import { useTranslation } from 'react-i18next';

import FormField from '~/components/FormField';
import PasswordField from '~/components/PasswordField';

/** A required form field for an existing password, by default the account's. */
export default function CurrentPasswordField({ requiredText, ...fieldProps }) {
    const { t } = useTranslation('auth');

    return (
        <FormField
            component={PasswordField}
            rules={{ required: requiredText ?? t('fields.passwordRequired') }}
            label={t('fields.password')}
            returnKeyType="go"
            selectTextOnFocus
            {...fieldProps}
        />
    );
}
