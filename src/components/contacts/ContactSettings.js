import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { formatMailto } from '~/global/compose/mailto';
import { goBackIfFocused } from '~/global/focusedNavigation';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useSnackbar } from '~/hooks/useSnackbar';
import { removeContact, saveContact } from '~/store/actions/contacts';

import { useBlockToggle } from './useBlockToggle';

export default function ContactSettings({ person, onAdd }) {
    const { address, name } = person;
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const mailDomain = useMailDomain();
    const toggleBlock = useBlockToggle();
    const removal = useAsyncAction(
        async () => {
            await dispatch(removeContact(address));
            showSnackbar({
                message: t('details.removed', { name: person.displayName }),
                onUndo: () => dispatch(saveContact({ address, name })),
            });
            goBackIfFocused(navigation);
        },
        { area: 'contacts', showsSnackbar: true },
    );

    // The operator cannot read messages, so a report is a mail in which the user describes them.
    function composeReport() {
        const fields = { subject: t('report.subject'), body: t('report.body', { address }) };
        navigation.navigate('Compose', { mailto: formatMailto(`abuse@${mailDomain}`, fields) });
    }

    return (
        <>
            <ListSection title={t('details.encryption')}>
                {person.isInternal ? (
                    <ListRow
                        icon={person.isVerified ? 'shield-check-outline' : 'shield-outline'}
                        title={t('safetyNumber.title')}
                        value={t(person.isVerified ? 'verified' : 'notVerified')}
                        onPress={() => navigation.navigate('SafetyNumber', { address })}
                    />
                ) : (
                    <ListRow
                        icon="lock-open-variant-outline"
                        title={t('details.standardTitle')}
                        subtitle={t('details.standardMessage')}
                        subtitleLineCount={4}
                    />
                )}
            </ListSection>
            <ListSection footer={t('blocked.effect')}>
                {person.isContact ? (
                    <ListRow
                        icon="account-minus-outline"
                        title={t('details.remove')}
                        hasChevron={false}
                        onPress={removal.run}
                    />
                ) : (
                    <ListRow icon="account-plus-outline" title={t('details.add')} hasChevron={false} onPress={onAdd} />
                )}
                {person.isInternal && (
                    <ListRow icon="flag-outline" title={t('report.action')} hasChevron={false} onPress={composeReport} />
                )}
                <ListRow
                    icon="cancel"
                    title={t(person.isBlocked ? 'blocked.unblock' : 'blocked.block')}
                    isDestructive={!person.isBlocked}
                    hasChevron={false}
                    onPress={() => toggleBlock(person)}
                />
            </ListSection>
        </>
    );
}
