import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import PasswordChangeForm from '~/components/auth/PasswordChangeForm';
import Banner from '~/components/Banner';
import { changePassword } from '~/store/actions/security';

export default function ChangePasswordScreen({ navigation }) {
    const { t } = useTranslation('security');
    const dispatch = useDispatch();

    return (
        <PasswordChangeForm
            area="security"
            fieldNamesByErrorCode={{ wrong_password: 'currentPassword' }}
            onSubmit={passwords => dispatch(changePassword(passwords))}
        >
            <Banner
                isInline
                icon="cellphone-remove"
                message={t('changePassword.lostPhone')}
                detail={t('changePassword.lostPhoneDetail')}
                onPress={() => navigation.navigate('Devices')}
            />
        </PasswordChangeForm>
    );
}
