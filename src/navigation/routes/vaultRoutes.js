import SaveToVaultPrompt from '~/components/vault/SaveToVaultPrompt';
import ChangeVaultPasswordScreen from '~/pages/vault/ChangeVaultPasswordScreen';
import EraseVaultScreen from '~/pages/vault/EraseVaultScreen';
import VaultNoteScreen from '~/pages/vault/VaultNoteScreen';
import VaultScreen from '~/pages/vault/VaultScreen';
import VaultSetupScreen from '~/pages/vault/VaultSetupScreen';

export const vaultRoutes = {
    tab: { name: 'Vault', component: VaultScreen },
    screens: [
        { name: 'VaultSetup', component: VaultSetupScreen },
        { name: 'VaultNote', component: VaultNoteScreen },
        { name: 'ChangeVaultPassword', component: ChangeVaultPasswordScreen },
        { name: 'EraseVault', component: EraseVaultScreen },
    ],
    Root: SaveToVaultPrompt,
};
