import { useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import RecoveryCodeCheck from '~/components/auth/RecoveryCodeCheck';
import RecoveryCodeDisplay from '~/components/auth/RecoveryCodeDisplay';
import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import PasswordStep from '~/components/settings/PasswordStep';
import { createRecoveryCode } from '~/global/security/recoveryCode';
import { useConfirm } from '~/hooks/useConfirm';
import { useServices } from '~/hooks/useServices';
import { replaceRecoveryCode, verifyPassword } from '~/store/actions/security';

export default function NewRecoveryCodeScreen({ navigation }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();
    const services = useServices();
    const confirm = useConfirm();
    const [recoveryCode] = useState(() => createRecoveryCode(services));
    const [authVerifier, setAuthVerifier] = useState(null);
    const [step, setStep] = useState('password');
    // After a failed request either code can be in use, because only the response may have been lost.
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const leaveTextKey = wasSubmitted ? 'newRecoveryCode.leaveUnconfirmed' : 'newRecoveryCode.leave';
    const formatStep = stepNumber => t('auth:step', { step: stepNumber, stepCount: 3 });

    // A user who leaves after writing the words down would otherwise keep a code that does not work.
    usePreventRemove(step === 'display' || step === 'check', async ({ data }) => {
        if (step === 'check') {
            setStep('display');
        } else if (await confirm(t(leaveTextKey, { returnObjects: true }))) {
            navigation.dispatch(data.action);
        }
    });

    async function submitPassword(password) {
        setAuthVerifier(await dispatch(verifyPassword(password)));
        setStep('display');
    }

    async function submitRecoveryCode() {
        setWasSubmitted(true);
        await dispatch(replaceRecoveryCode({ authVerifier, recoveryWords: recoveryCode.words }));
        setStep('done');
    }

    if (step === 'password') {
        return (
            <PasswordStep
                overline={formatStep(1)}
                title={t('newRecoveryCode.title')}
                description={t('newRecoveryCode.description')}
                onSubmit={submitPassword}
            />
        );
    }
    if (step === 'display') {
        return (
            <RecoveryCodeDisplay overline={formatStep(2)} words={recoveryCode.words} onContinue={() => setStep('check')} />
        );
    }
    if (step === 'check') {
        return (
            <RecoveryCodeCheck
                header={<Header />}
                overline={formatStep(3)}
                recoveryCode={recoveryCode}
                submitLabel={t('newRecoveryCode.submit')}
                onConfirmed={submitRecoveryCode}
            />
        );
    }
    return (
        <Screen>
            <Header leading="close" />
            <EmptyState
                icon="check"
                title={t('newRecoveryCode.doneTitle')}
                message={t('newRecoveryCode.doneMessage')}
                actionLabel={t('actions.done')}
                onAction={navigation.goBack}
            />
        </Screen>
    );
}
