import { useDispatch } from 'react-redux';

import PasswordChangeForm from '~/components/auth/PasswordChangeForm';
import { changeVaultPassword } from '~/store/actions/vault';

export default function ChangeVaultPasswordScreen() {
    const dispatch = useDispatch();

    return (
        <PasswordChangeForm
            area="vault"
            autoComplete="off"
            fieldNamesByErrorCode={{ wrong_vault_password: 'currentPassword', vault_password_reused: 'password' }}
            onSubmit={passwords => dispatch(changeVaultPassword(passwords))}
        />
    );
}
