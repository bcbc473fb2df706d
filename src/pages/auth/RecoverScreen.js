import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAuthFlow, useTotpRedirect } from '~/components/auth/authFlow';
import ExistingUsernameField from '~/components/auth/ExistingUsernameField';
import RecoveryCodeField from '~/components/auth/RecoveryCodeField';
import Button from '~/components/Button';
import { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import { normalizeUsername } from '~/global/security/credentialRules';
import { parseRecoveryCode } from '~/global/security/recoveryCode';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { startRecovery } from '~/store/actions/security';

export default function RecoverScreen({ navigation }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const { flow, updateFlow } = useAuthFlow();
    const redirectIfTotpRequired = useTotpRedirect();
    const hasUsername = Boolean(flow.typedUsername);
    const form = useForm({ defaultValues: { username: flow.typedUsername, recoveryText: '' } });

    const recovery = useFormSubmission(form, async ({ username, recoveryText }) => {
        const factors = { username: normalizeUsername(username), recoveryWords: parseRecoveryCode(recoveryText) };
        try {
            updateFlow({ recovery: await dispatch(startRecovery(factors)) });
            navigation.navigate('ResetPassword');
        } catch (error) {
            redirectIfTotpRequired(error, factors);
        }
    });

    return (
        <FormScreen
            header={<Header />}
            title={t('recover.title')}
            description={t('recover.description')}
            footer={<SubmitButton label={t('actions.continue')} action={recovery} onPress={recovery.submit} />}
        >
            <ExistingUsernameField
                autoFocus={!hasUsername}
                control={form.control}
                onChange={recovery.clearError}
                {...getNextFieldProps(form, 'recoveryText')}
            />
            <RecoveryCodeField autoFocus={hasUsername} control={form.control} onChange={recovery.clearError} />
            <Button variant="text" label={t('lostAccess.link')} onPress={() => navigation.navigate('LostAccess')} />
        </FormScreen>
    );
}
