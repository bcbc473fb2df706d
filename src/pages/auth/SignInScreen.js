import { StyleSheet, View } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAuthFlow, useTotpRedirect } from '~/components/auth/authFlow';
import CurrentPasswordField from '~/components/auth/CurrentPasswordField';
import ExistingUsernameField from '~/components/auth/ExistingUsernameField';
import { useDispatchSignIn } from '~/components/auth/useDispatchSignIn';
import { useEraseDeviceData } from '~/components/auth/useEraseDeviceData';
import { useRevokedSessionCheck } from '~/components/auth/useRevokedSessionCheck';
import Button from '~/components/Button';
import { getNextFieldProps } from '~/components/FormField';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import SubmitButton from '~/components/SubmitButton';
import Text from '~/components/Text';
import { normalizeUsername } from '~/global/security/credentialRules';
import { spacing } from '~/global/theme';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { signIn } from '~/store/actions/session';
import { selectUsername } from '~/store/reducers/session';

export default function SignInScreen({ navigation }) {
    const { t } = useTranslation('auth');
    const { updateFlow } = useAuthFlow();
    const dispatchSignIn = useDispatchSignIn();
    const redirectIfTotpRequired = useTotpRedirect();
    const erasure = useEraseDeviceData();
    const expiredUsername = useSelector(selectUsername);
    const isExpired = expiredUsername !== null;
    const form = useForm({ defaultValues: { username: expiredUsername ?? '', password: '' } });

    const signInAction = useFormSubmission(form, async ({ username, password }) => {
        const factors = { username: normalizeUsername(username), password };
        try {
            await dispatchSignIn(signIn, factors);
        } catch (error) {
            if (error.code === 'wrong_credentials') {
                form.setFocus('password');
            }
            redirectIfTotpRequired(error, factors);
        }
    });

    useRevokedSessionCheck(isExpired);

    function openRecovery() {
        updateFlow({ typedUsername: form.getValues('username') });
        navigation.navigate('Recover');
    }

    return (
        <FormScreen
            header={<Header leading={isExpired ? null : 'back'} />}
            title={t(isExpired ? 'signIn.expiredTitle' : 'signIn.title')}
            description={t(isExpired ? 'signIn.expiredDescription' : 'signIn.description')}
            footer={<SubmitButton label={t('signIn.action')} action={signInAction} onPress={signInAction.submit} />}
        >
            <ExistingUsernameField
                autoFocus={!isExpired}
                control={form.control}
                onChange={signInAction.clearError}
                {...getNextFieldProps(form, 'password')}
            />
            <CurrentPasswordField
                control={form.control}
                name="password"
                onChange={signInAction.clearError}
                onSubmitEditing={signInAction.submit}
            />
            <View>
                <Text variant="secondary" color="onSurfaceVariant" align="center" style={styles.recoveryHint}>
                    {t('signIn.forgotPassword')}
                </Text>
                <Button variant="text" label={t('signIn.useRecoveryCode')} onPress={openRecovery} />
                {isExpired && <Button variant="text" label={t('signIn.useAnotherAccount')} onPress={erasure.run} />}
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    recoveryHint: { marginTop: spacing.sm, marginBottom: -spacing.sm },
});
