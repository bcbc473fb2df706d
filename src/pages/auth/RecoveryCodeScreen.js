import { useTranslation } from 'react-i18next';

import { useAuthFlow } from '~/components/auth/authFlow';
import RecoveryCodeDisplay from '~/components/auth/RecoveryCodeDisplay';

export default function RecoveryCodeScreen({ navigation }) {
    const { t } = useTranslation('auth');
    const { flow } = useAuthFlow();

    return (
        <RecoveryCodeDisplay
            overline={t('step', { step: 2, stepCount: 3 })}
            words={flow.recoveryCode.words}
            onContinue={() => navigation.navigate('RecoveryCheck')}
        />
    );
}
