import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Avatar from '~/components/Avatar';
import ActionTiles from '~/components/contacts/ActionTiles';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import ProfileHeading, { PROFILE_AVATAR_SIZE } from '~/components/contacts/ProfileHeading';
import { useBlockToggle } from '~/components/contacts/useBlockToggle';
import ErrorState from '~/components/ErrorState';
import { showChat } from '~/components/groups/showChat';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import TextPromptDialog from '~/components/TextPromptDialog';
import { MAX_CONTACT_NAME_LENGTH } from '~/global/contacts/contacts';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useSnackbar } from '~/hooks/useSnackbar';
import { removeContact, saveContact } from '~/store/actions/contacts';
import { startDirectChat } from '~/store/actions/groups';
import { useGetPersonQuery } from '~/store/queries/contacts';

const ACTION_OPTIONS = { area: 'contacts', showsSnackbar: true };

/** Shows any address, whether or not it is a contact. */
export default function ContactScreen({ route }) {
    const { address } = route.params;
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const nameDialog = useDisclosure();
    const { data: person, isLoading, error, refetch } = useGetPersonQuery(address);

    return (
        <Screen>
            <Header
                actions={[
                    person?.isContact && { icon: 'pencil-outline', label: t('details.editName'), onPress: nameDialog.open },
                ]}
            />
            {isLoading && <SkeletonRows rowCount={3} />}
            {error && <ErrorState error={error} onRetry={refetch} />}
            {person && (
                <ScrollView contentContainerStyle={styles.content}>
                    <ProfileHeading
                        avatar={<Avatar address={person.address} name={person.name} size={PROFILE_AVATAR_SIZE} />}
                        title={person.displayName}
                        subtitle={person.displayName === person.address ? t('details.external') : person.address}
                        isVerified={person.isVerified}
                    />
                    <ContactActions person={person} />
                    <KeyChangeNotice isInline addresses={[person.address]} />
                    {!person.isSelf && <ContactSettings person={person} onAdd={nameDialog.open} />}
                </ScrollView>
            )}
            <TextPromptDialog
                allowsEmpty
                isVisible={nameDialog.isVisible}
                onClose={nameDialog.close}
                title={t(person?.isContact ? 'details.editName' : 'details.add')}
                message={t('namePrivacy')}
                label={t('details.nameLabel')}
                initialValue={person?.name}
                maxLength={MAX_CONTACT_NAME_LENGTH}
                autoCapitalize="words"
                onSubmit={name => dispatch(saveContact({ address, name }))}
            />
        </Screen>
    );
}

function ContactActions({ person: { address, isInternal, isSelf } }) {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const copyText = useCopyText();
    const chatStart = useAsyncAction(
        async () => showChat(navigation, await dispatch(startDirectChat(address))),
        ACTION_OPTIONS,
    );
    const mailto = `mailto:${encodeURIComponent(address)}`;

    return (
        <ActionTiles
            actions={[
                isInternal &&
                    !isSelf && {
                        icon: 'message-outline',
                        label: t('details.chat'),
                        isBusy: chatStart.isBusy,
                        onPress: chatStart.run,
                    },
                {
                    icon: 'email-outline',
                    label: t('details.mail'),
                    onPress: () => navigation.navigate('Compose', { mailto }),
                },
                {
                    icon: 'content-copy',
                    label: t('details.copy'),
                    onPress: () => copyText(address, t('drawer.addressCopied')),
                },
            ]}
        />
    );
}

function ContactSettings({ person, onAdd }) {
    const { address, name } = person;
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const toggleBlock = useBlockToggle();
    const removal = useAsyncAction(async () => {
        await dispatch(removeContact(address));
        showSnackbar({
            message: t('details.removed', { name: person.displayName }),
            onUndo: () => dispatch(saveContact({ address, name })),
        });
        navigation.goBack();
    }, ACTION_OPTIONS);

    return (
        <>
            <ListSection title={t('details.encryption')}>
                {person.isInternal ? (
                    <ListRow
                        icon="shield-check-outline"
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

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
