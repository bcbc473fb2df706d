import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Avatar from '~/components/Avatar';
import ConnectionBanner from '~/components/ConnectionBanner';
import { formatWrappingAddress } from '~/components/contacts/addressText';
import ContactActions from '~/components/contacts/ContactActions';
import ContactSettings from '~/components/contacts/ContactSettings';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import ProfileHeading, { PROFILE_AVATAR_SIZE } from '~/components/contacts/ProfileHeading';
import ProfileSkeleton from '~/components/contacts/ProfileSkeleton';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import TextPromptDialog from '~/components/TextPromptDialog';
import { MAX_CONTACT_NAME_LENGTH } from '~/global/contacts/contacts';
import { spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { saveContact } from '~/store/actions/contacts';
import { useGetPersonQuery } from '~/store/queries/contacts';

/** Shows any address, whether or not it is a contact. The route parameter `suggestedName` prefills a new contact's name. */
export default function ContactScreen({ route }) {
    const { address, suggestedName } = route.params;
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const nameDialog = useDisclosure();
    const { data: person, error, refetch } = useGetPersonQuery(address);

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!person) {
            return <ProfileSkeleton />;
        }
        return (
            <ScrollView contentContainerStyle={styles.content}>
                <ContactHeading person={person} />
                <ContactActions person={person} />
                <KeyChangeNotice isInline addresses={[person.address]} />
                {!person.isSelf && <ContactSettings person={person} onAdd={nameDialog.open} />}
            </ScrollView>
        );
    }

    return (
        <Screen>
            <Header
                actions={[
                    person?.isContact && { icon: 'pencil-outline', label: t('details.editName'), onPress: nameDialog.open },
                ]}
            />
            <ConnectionBanner style={styles.banner} />
            {renderContent()}
            <TextPromptDialog
                allowsEmpty
                isVisible={nameDialog.isVisible}
                onClose={nameDialog.close}
                title={t(person?.isContact ? 'details.editName' : 'details.add')}
                message={t('namePrivacy')}
                label={t('details.nameLabel')}
                initialValue={person?.isContact ? person.name : suggestedName?.slice(0, MAX_CONTACT_NAME_LENGTH)}
                maxLength={MAX_CONTACT_NAME_LENGTH}
                autoCapitalize="words"
                onSubmit={name => dispatch(saveContact({ address, name }))}
            />
        </Screen>
    );
}

function ContactHeading({ person: { address, name, displayName, isVerified } }) {
    const { t } = useTranslation('contacts');

    return (
        <ProfileHeading
            avatar={<Avatar address={address} name={name} size={PROFILE_AVATAR_SIZE} />}
            title={name || formatWrappingAddress(displayName)}
            subtitle={displayName === address ? t('details.external') : formatWrappingAddress(address)}
            isVerified={isVerified}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
