import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAuthFlow } from '~/components/auth/authFlow';
import RecoveryCodeField from '~/components/auth/RecoveryCodeField';
import { useDispatchSignIn } from '~/components/auth/useDispatchSignIn';
import Button from '~/components/Button';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import { parseRecoveryCode } from '~/global/security/recoveryCode';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { signIn } from '~/store/actions/session';

export default function LostAuthenticatorScreen({ navigation }) {
    const { t } = useTranslation('security');
    const { flow } = useAuthFlow();
    const dispatchSignIn = useDispatchSignIn();
    const form = useForm({ defaultValues: { recoveryText: '' } });
    const reset = useFormSubmission(form, ({ recoveryText }) =>
        dispatchSignIn(signIn, { ...flow.factors, recoveryWords: parseRecoveryCode(recoveryText) }),
    );

    return (
        <FormScreen
            header={<Header />}
            title={t('lostAuthenticator.title')}
            description={t('lostAuthenticator.description')}
            footer={<SubmitButton label={t('lostAuthenticator.submit')} action={reset} onPress={reset.submit} />}
        >
            <RecoveryCodeField autoFocus control={form.control} onChange={reset.clearError} />
            <Button variant="text" label={t('lostAccess.link')} onPress={() => navigation.navigate('LostAccess')} />
        </FormScreen>
    );
}
