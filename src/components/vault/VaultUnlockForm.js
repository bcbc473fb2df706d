import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import CurrentPasswordField from '~/components/auth/CurrentPasswordField';
import Button from '~/components/Button';
import FormScreen from '~/components/FormScreen';
import { spacing } from '~/global/theme';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { unlockVault } from '~/store/actions/vault';

import VaultIntroduction from './VaultIntroduction';

/** `ref` receives `{focus}`, which focuses the password field. */
export default function VaultUnlockForm({ ref, header }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const form = useForm({ defaultValues: { password: '' } });
    const unlocking = useFormSubmission(form, submitPassword, { area: 'vault' });

    async function submitPassword({ password }) {
        try {
            await dispatch(unlockVault(password));
        } catch (error) {
            form.setFocus('password');
            throw error;
        }
    }

    useImperativeHandle(ref, () => ({ focus: () => form.setFocus('password') }));

    return (
        <FormScreen isTab header={header}>
            <VaultIntroduction icon="lock-outline" title={t('locked.title')} message={t('locked.message')} />
            <CurrentPasswordField
                control={form.control}
                name="password"
                label={t('password')}
                requiredText={t('locked.passwordRequired')}
                autoComplete="off"
                errorText={unlocking.errorText}
                onChange={unlocking.clearError}
                onSubmitEditing={unlocking.submit}
            />
            <Button label={t('locked.unlock')} isBusy={unlocking.isBusy} onPress={unlocking.submit} />
            <Button
                variant="text"
                label={t('locked.forgot')}
                onPress={() => navigation.navigate('EraseVault')}
                style={styles.link}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    link: { marginTop: -spacing.sm },
});
