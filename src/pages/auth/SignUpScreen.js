import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAuthFlow } from '~/components/auth/authFlow';
import NewPasswordFields from '~/components/auth/NewPasswordFields';
import UsernameField from '~/components/auth/UsernameField';
import FormField, { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import {
    findBrokenUsernameRule,
    MAX_USERNAME_LENGTH,
    MIN_USERNAME_LENGTH,
    normalizeNewUsername,
} from '~/global/security/credentialRules';
import { createRecoveryCode } from '~/global/security/recoveryCode';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { useServices } from '~/hooks/useServices';
import { checkAvailability } from '~/store/actions/security';
import { useGetAvailabilityQuery, useGetConfigQuery } from '~/store/queries/account';

const AVAILABILITY_DELAY_MS = 500;

/** Returns whether `username` is free, or undefined while that is not known. */
function useAvailability(username) {
    const debouncedUsername = useDebouncedValue(username, AVAILABILITY_DELAY_MS);
    const isReady = username === debouncedUsername && findBrokenUsernameRule(username) === null;

    return useGetAvailabilityQuery(isReady ? username : skipToken).currentData?.available;
}

export default function SignUpScreen({ navigation }) {
    const { t } = useTranslation('auth');
    const services = useServices();
    const dispatch = useDispatch();
    const { flow, updateFlow } = useAuthFlow();
    const form = useForm({ mode: 'onTouched', defaultValues: { username: '', password: '', confirmation: '' } });
    const mailDomain = useGetConfigQuery().data?.mailDomain;
    const username = normalizeNewUsername(useWatch({ control: form.control, name: 'username' }), mailDomain);
    const isAvailable = useAvailability(username);

    const continuation = useFormSubmission(form, async ({ password }) => {
        const { available } = await dispatch(checkAvailability(username));
        if (!available) {
            form.setError('username', { message: t('signUp.unavailable') }, { shouldFocus: true });
            return;
        }
        // A user who comes back to this step may have written the code down already, so it is kept.
        updateFlow({ credentials: { username, password }, recoveryCode: flow.recoveryCode ?? createRecoveryCode(services) });
        navigation.navigate('RecoveryCode');
    });

    function validateUsername(text) {
        const rule = findBrokenUsernameRule(normalizeNewUsername(text, mailDomain));
        return rule === null || t(`signUp.usernameRules.${rule}`, { min: MIN_USERNAME_LENGTH, max: MAX_USERNAME_LENGTH });
    }

    return (
        <FormScreen
            header={<Header />}
            overline={t('step', { step: 1, stepCount: 3 })}
            title={t('signUp.title')}
            description={t('signUp.description')}
            footer={<SubmitButton label={t('signUp.submit')} action={continuation} onPress={continuation.submit} />}
        >
            <FormField
                component={UsernameField}
                control={form.control}
                name="username"
                autoFocus
                rules={{ validate: validateUsername }}
                errorText={isAvailable === false ? t('signUp.unavailable') : undefined}
                successText={isAvailable ? t('signUp.available') : undefined}
                helperText={t('signUp.usernameHint')}
                {...getNextFieldProps(form, 'password')}
            />
            <NewPasswordFields
                form={form}
                username={username}
                label={t('fields.password')}
                confirmationLabel={t('fields.confirmPassword')}
                onSubmit={continuation.submit}
            />
        </FormScreen>
    );
}
