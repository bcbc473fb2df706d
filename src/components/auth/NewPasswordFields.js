import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField, { getNextFieldProps } from '~/components/FormField';
import PasswordField from '~/components/PasswordField';
import StrengthMeter from '~/components/StrengthMeter';
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '~/global/security/credentialRules';
import { usePasswordScore } from '~/hooks/usePasswordScore';

const MAX_WEAK_SCORE = 1;

/** The fields `password` and `confirmation` of `form`, with the strength meter. */
export default function NewPasswordFields({ form, username, label, confirmationLabel, autoFocus, onSubmit, ...fieldProps }) {
    const { t } = useTranslation('auth');
    const [password, confirmation] = useWatch({ control: form.control, name: ['password', 'confirmation'] });
    const lengthRequirement = t('fields.passwordLength', { count: MIN_PASSWORD_LENGTH });
    const score = usePasswordScore(password, [username]);
    const strengthAdvice = score !== null && score <= MAX_WEAK_SCORE ? t('fields.passwordAdvice') : undefined;

    return (
        <>
            <FormField
                component={PasswordField}
                control={form.control}
                name="password"
                rules={{
                    validate: value => isPasswordLongEnough(value) || lengthRequirement,
                    deps: confirmation ? 'confirmation' : undefined,
                }}
                isNew
                label={label ?? t('fields.newPassword')}
                helperText={isPasswordLongEnough(password) ? strengthAdvice : lengthRequirement}
                autoFocus={autoFocus}
                passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
                {...getNextFieldProps(form, 'confirmation')}
                {...fieldProps}
            >
                {score !== null && <StrengthMeter score={score} />}
            </FormField>
            <FormField
                component={PasswordField}
                control={form.control}
                name="confirmation"
                rules={{ validate: (value, values) => value === values.password || t('fields.passwordMismatch') }}
                isNew
                label={confirmationLabel ?? t('fields.confirmNewPassword')}
                returnKeyType="done"
                onSubmitEditing={onSubmit}
                {...fieldProps}
            />
        </>
    );
}
