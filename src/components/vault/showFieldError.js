import { getErrorText } from '~/global/i18n/errorText';

const FIELD_NAMES_BY_ERROR_CODE = {
    vault_password_reused: 'password',
    wrong_vault_password: 'currentPassword',
    wrong_password: 'accountPassword',
};

/** Shows `error` beside the field of `form` that caused it, and rethrows any other error. */
export function showFieldError(form, error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (!fieldName) {
        throw error;
    }
    form.setError(fieldName, { message: getErrorText(error, 'vault') }, { shouldFocus: true });
}
