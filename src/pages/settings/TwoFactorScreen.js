import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import EmptyState from '~/components/EmptyState';
import FeatureRow from '~/components/FeatureRow';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import PasswordStep from '~/components/settings/PasswordStep';
import TotpSetupStep from '~/components/settings/TotpSetupStep';
import TextPromptDialog from '~/components/TextPromptDialog';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useSnackbar } from '~/hooks/useSnackbar';
import { disableTotp, enableTotp, startTotpSetup } from '~/store/actions/security';
import { useGetAccountQuery } from '~/store/queries/account';

export default function TwoFactorScreen({ navigation }) {
    const { data: account } = useGetAccountQuery();

    return account?.totpEnabled ? <EnabledView onClose={() => goBackIfFocused(navigation)} /> : <SetupFlow />;
}

function SetupFlow() {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const [setup, setSetup] = useState(null);
    const stepLabel = t('auth:step', { step: setup ? 2 : 1, stepCount: 2 });

    if (setup) {
        return (
            <TotpSetupStep
                overline={stepLabel}
                setup={setup}
                onSubmit={totpCode => dispatch(enableTotp({ authVerifier: setup.authVerifier, totpCode }))}
            />
        );
    }
    return (
        <PasswordStep
            overline={stepLabel}
            title={t('twoFactor.title')}
            description={t('twoFactor.description')}
            onSubmit={async password => setSetup(await dispatch(startTotpSetup(password)))}
        >
            <FeatureRow
                icon="form-textbox-password"
                title={t('twoFactor.lostPassword.title')}
                description={t('twoFactor.lostPassword.description')}
            />
            <FeatureRow
                icon="cellphone-key"
                title={t('twoFactor.lostAuthenticator.title')}
                description={t('twoFactor.lostAuthenticator.description')}
            />
        </PasswordStep>
    );
}

function EnabledView({ onClose }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const dialog = useDisclosure();

    async function submitPassword(password) {
        await dispatch(disableTotp(password));
        showSnackbar({ message: t('twoFactor.disable.done') });
        onClose();
    }

    return (
        <Screen>
            <Header title={t('twoFactor.title')} />
            <EmptyState
                icon="shield-check-outline"
                title={t('twoFactor.enabledTitle')}
                message={t('twoFactor.enabledMessage')}
                actionLabel={t('actions.done')}
                onAction={onClose}
            >
                <Button variant="dangerText" label={t('twoFactor.disable.action')} onPress={dialog.open} />
            </EmptyState>
            <TextPromptDialog
                isVisible={dialog.isVisible}
                onClose={dialog.close}
                isPassword
                title={t('twoFactor.disable.title')}
                message={t('twoFactor.disable.message')}
                label={t('auth:fields.password')}
                submitLabel={t('twoFactor.disable.confirm')}
                isDestructive
                onSubmit={submitPassword}
            />
        </Screen>
    );
}
