import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAuthFlow } from '~/components/auth/authFlow';
import TotpCodeField from '~/components/auth/TotpCodeField';
import { useDispatchSignIn } from '~/components/auth/useDispatchSignIn';
import Banner from '~/components/Banner';
import Button from '~/components/Button';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import { replaceIfFocused } from '~/global/focusedNavigation';
import { formatDuration } from '~/global/i18n/formatters';
import { useCountdown } from '~/hooks/useCountdown';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { startRecovery } from '~/store/actions/security';
import { signIn } from '~/store/actions/session';

/** The second factor, after either the password or the recovery code. */
export default function TotpScreen({ navigation }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const dispatchSignIn = useDispatchSignIn();
    const { flow, updateFlow } = useAuthFlow();
    const lockout = useCountdown();
    const isLocked = lockout.secondsLeft > 0;
    const hasPassword = 'password' in flow.factors;
    const form = useForm({ defaultValues: { totpCode: '' } });

    async function submitFactors(factors) {
        if (hasPassword) {
            await dispatchSignIn(signIn, factors);
        } else {
            updateFlow({ recovery: await dispatch(startRecovery(factors)) });
            replaceIfFocused(navigation, 'ResetPassword');
        }
    }

    function handleRefusal(error) {
        if (error.code === 'totp_locked') {
            form.reset();
            lockout.start(error.details.retryAfterSeconds);
            return;
        }
        if (error.code === 'wrong_totp_code') {
            form.reset();
        }
        throw error;
    }

    const verification = useFormSubmission(form, ({ totpCode }) =>
        submitFactors({ ...flow.factors, totpCode }).catch(handleRefusal),
    );

    return (
        <FormScreen
            header={<Header />}
            title={t(isLocked ? 'totpStep.lockedTitle' : 'totpStep.title')}
            description={isLocked ? undefined : t('totpStep.description')}
            footer={
                <Button
                    label={t('actions.continue')}
                    isBusy={verification.isBusy}
                    disabled={isLocked}
                    onPress={verification.submit}
                />
            }
        >
            {!isLocked && (
                <TotpCodeField
                    form={form}
                    autoFocus
                    errorText={verification.errorText}
                    onChange={verification.clearError}
                    onComplete={verification.submit}
                />
            )}
            {isLocked && (
                <Banner
                    isInline
                    tone="error"
                    icon="lock-clock"
                    message={t('totpStep.locked')}
                    detail={t('totpStep.timeLeft', { timeLeft: formatDuration(lockout.secondsLeft) })}
                />
            )}
            <Button
                variant="text"
                label={t('totpStep.lostAuthenticator')}
                onPress={() => navigation.navigate(hasPassword ? 'LostAuthenticator' : 'LostAccess')}
            />
        </FormScreen>
    );
}
