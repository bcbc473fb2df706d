import { StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import NewPasswordFields from '~/components/auth/NewPasswordFields';
import Banner from '~/components/Banner';
import FormScreen from '~/components/FormScreen';
import SubmitButton from '~/components/SubmitButton';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { createVault } from '~/store/actions/vault';
import { selectUsername } from '~/store/reducers/session';

import { showFieldError } from './showFieldError';
import VaultIntroduction from './VaultIntroduction';

export default function VaultSetupForm({ header }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const username = useSelector(selectUsername);
    const form = useForm({ mode: 'onTouched', defaultValues: { password: '', confirmation: '' } });
    const creation = useAsyncAction(
        ({ password }) => dispatch(createVault(password)).catch(error => showFieldError(form, error)),
        { area: 'vault' },
    );
    const submitForm = form.handleSubmit(creation.run);

    return (
        <FormScreen
            isTab
            header={header}
            footer={<SubmitButton label={t('setup.submit')} action={creation} onPress={submitForm} />}
        >
            <VaultIntroduction title={t('setup.title')} message={t('setup.message')} style={styles.introduction} />
            <Banner isInline tone="warning" icon="alert-outline" message={t('setup.warning')} />
            <NewPasswordFields
                form={form}
                username={username}
                label={t('password')}
                autoComplete="off"
                confirmationLabel={t('setup.confirmation')}
                onSubmit={submitForm}
            />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    introduction: { marginTop: spacing.lg },
});
