import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAuthFlow, useTotpRedirect } from '~/components/auth/authFlow';
import NewPasswordFields from '~/components/auth/NewPasswordFields';
import { useDispatchSignIn } from '~/components/auth/useDispatchSignIn';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { resetPassword } from '~/store/actions/security';

export default function ResetPasswordScreen() {
    const { t } = useTranslation('security');
    const { recovery } = useAuthFlow().flow;
    const dispatchSignIn = useDispatchSignIn();
    const redirectIfTotpRequired = useTotpRedirect();
    const form = useForm({ mode: 'onTouched', defaultValues: { password: '', confirmation: '' } });
    const reset = useFormSubmission(form, ({ password }) =>
        dispatchSignIn(resetPassword, { recovery, password }).catch(error =>
            redirectIfTotpRequired(error, { username: recovery.username, password }),
        ),
    );

    return (
        <FormScreen
            header={<Header />}
            title={t('resetPassword.title')}
            description={t('resetPassword.description')}
            footer={<SubmitButton label={t('resetPassword.submit')} action={reset} onPress={reset.submit} />}
        >
            <NewPasswordFields autoFocus form={form} username={recovery.username} onSubmit={reset.submit} />
        </FormScreen>
    );
}
