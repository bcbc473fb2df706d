import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAuthFlow } from '~/components/auth/authFlow';
import RecoveryCodeCheck from '~/components/auth/RecoveryCodeCheck';
import Header from '~/components/Header';
import { signUp } from '~/store/actions/session';

export default function RecoveryCheckScreen() {
    const { t } = useTranslation('auth');
    const dispatch = useDispatch();
    const { credentials, recoveryCode } = useAuthFlow().flow;

    return (
        <RecoveryCodeCheck
            header={<Header />}
            overline={t('step', { step: 3, stepCount: 3 })}
            recoveryCode={recoveryCode}
            submitLabel={t('recoveryCheck.submit')}
            onConfirmed={() => dispatch(signUp({ ...credentials, recoveryWords: recoveryCode.words }))}
        />
    );
}
