import { useTranslation } from 'react-i18next';

import TextField from '~/components/TextField';
import { useGetConfigQuery } from '~/store/queries/account';

/** Shows the mail domain after the username, unless the user types a whole address. */
export default function UsernameField({ value, ...fieldProps }) {
    const { t } = useTranslation('auth');
    const { data: config } = useGetConfigQuery();

    return (
        <TextField
            label={t('fields.username')}
            value={value}
            suffix={config && !value.includes('@') ? `@${config.mailDomain}` : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            keyboardType="email-address"
            {...fieldProps}
        />
    );
}
