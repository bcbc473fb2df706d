import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import NewPasswordFields from '~/components/auth/NewPasswordFields';
import Banner from '~/components/Banner';
import FormScreen from '~/components/FormScreen';
import ConnectionRequiredBanner from '~/components/settings/ConnectionRequiredBanner';
import SubmitButton from '~/components/SubmitButton';
import { useFormSubmission } from '~/hooks/useFormSubmission';
import { createVault } from '~/store/actions/vault';
import { selectUsername } from '~/store/reducers/session';

import VaultIntroduction from './VaultIntroduction';

/** Creates the vault, then awaits `onCreated`. */
export default function VaultSetupForm({ header, isTab, onCreated }) {
    const { t } = useTranslation('vault');
    const dispatch = useDispatch();
    const username = useSelector(selectUsername);
    const form = useForm({ mode: 'onTouched', defaultValues: { password: '', confirmation: '' } });
    const creation = useFormSubmission(form, submitPassword, {
        area: 'vault',
        fieldNamesByErrorCode: { vault_password_reused: 'password' },
    });

    async function submitPassword({ password }) {
        await dispatch(createVault(password));
        await onCreated?.();
    }

    return (
        <FormScreen
            isTab={isTab}
            header={
                <>
                    {header}
                    <ConnectionRequiredBanner />
                </>
            }
            footer={<SubmitButton label={t('setup.submit')} action={creation} onPress={creation.submit} />}
        >
            <VaultIntroduction title={t('setup.title')} message={t('setup.message')} />
            <Banner isInline tone="warning" icon="alert-outline" message={t('setup.warning')} />
            <NewPasswordFields
                form={form}
                username={username}
                label={t('password')}
                autoComplete="off"
                confirmationLabel={t('setup.confirmation')}
                onSubmit={creation.submit}
            />
        </FormScreen>
    );
}
