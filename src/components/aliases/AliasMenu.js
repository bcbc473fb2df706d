import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import OptionSheet from '~/components/OptionSheet';
import TextPromptDialog from '~/components/TextPromptDialog';
import { AUTO_DISABLE_OPTIONS, MAX_LABEL_LENGTH } from '~/global/aliases/aliases';
import { formatDateTime } from '~/global/i18n/formatters';
import { getTabRoute } from '~/global/tabRoute';
import { useDisclosure } from '~/hooks/useDisclosure';
import { setAliasLabel } from '~/store/actions/aliases';

import { useAliasActions } from './useAliasActions';

export default function AliasMenu({ alias, isVisible, onClose }) {
    const { t } = useTranslation('aliases');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { setAutoDisable, deleteAlias } = useAliasActions();
    const labelDialog = useDisclosure();
    const autoDisableSheet = useDisclosure();

    const autoDisableText = alias.disablesAt ? formatDateTime(alias.disablesAt) : t('autoDisable.options.never');
    const actions = [
        {
            icon: 'email-outline',
            label: t('menu.showMail'),
            onPress: () => navigation.navigate(...getTabRoute('Mail', { aliasId: alias.id })),
        },
        alias.state === 'active' && {
            icon: 'send-outline',
            label: t('menu.writeMail'),
            onPress: () => navigation.navigate('Compose', { alias }),
        },
        { icon: 'pencil-outline', label: t('label.edit'), onPress: labelDialog.open },
        alias.state === 'active' && {
            icon: 'timer-outline',
            label: t('autoDisable.title'),
            description: autoDisableText,
            onPress: autoDisableSheet.open,
        },
        { icon: 'trash-can-outline', label: t('menu.delete'), isDestructive: true, onPress: () => deleteAlias(alias) },
    ];

    return (
        <>
            <ActionSheet
                isVisible={isVisible}
                onClose={onClose}
                title={alias.label || t('card.noLabel')}
                description={alias.address}
                actions={actions}
            />
            <OptionSheet
                isVisible={autoDisableSheet.isVisible}
                onClose={autoDisableSheet.close}
                title={t('autoDisable.field')}
                description={t('autoDisable.description')}
                options={AUTO_DISABLE_OPTIONS.map(value => ({ value, label: t(`autoDisable.options.${value}`) }))}
                value={alias.disablesAt ? null : 'never'}
                onChange={autoDisable => setAutoDisable(alias, autoDisable)}
            />
            <TextPromptDialog
                isVisible={labelDialog.isVisible}
                onClose={labelDialog.close}
                title={t('label.edit')}
                message={t('label.help')}
                label={t('label.field')}
                initialValue={alias.label}
                maxLength={MAX_LABEL_LENGTH}
                allowsEmpty
                area="aliases"
                submitLabel={t('actions.save')}
                onSubmit={label => dispatch(setAliasLabel(alias.id, label))}
            />
        </>
    );
}
