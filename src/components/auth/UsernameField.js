import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import TextField from '~/components/TextField';
import { spacing } from '~/global/theme';
import { useGetConfigQuery } from '~/store/queries/account';

const AVERAGE_CHARACTER_WIDTH = 8.4;
const HORIZONTAL_INSETS = 2 * (spacing.xl + spacing.lg);

/** Shows the mail domain after the username, unless the user types a whole address or the domain would clip the username. */
export default function UsernameField({ value, ...fieldProps }) {
    const { t } = useTranslation('auth');
    const { data: config } = useGetConfigQuery();
    const { width, fontScale } = useWindowDimensions();
    const suffix = config && !value.includes('@') ? `@${config.mailDomain}` : '';
    const addressWidth = (value.length + suffix.length) * AVERAGE_CHARACTER_WIDTH * fontScale;

    return (
        <TextField
            label={t('fields.username')}
            value={value}
            suffix={addressWidth <= width - HORIZONTAL_INSETS ? suffix : ''}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            keyboardType="email-address"
            {...fieldProps}
        />
    );
}
