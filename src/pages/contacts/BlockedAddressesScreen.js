import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import ConnectionBanner from '~/components/ConnectionBanner';
import PersonRow, { PERSON_AVATAR_SIZE } from '~/components/contacts/PersonRow';
import { useBlockToggle } from '~/components/contacts/useBlockToggle';
import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Fab from '~/components/Fab';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import Text from '~/components/Text';
import TextPromptDialog from '~/components/TextPromptDialog';
import { sizes, spacing } from '~/global/theme';
import { useDisclosure } from '~/hooks/useDisclosure';
import { blockTypedAddress } from '~/store/actions/contacts';
import { useGetBlockedPeopleQuery } from '~/store/queries/contacts';

export default function BlockedAddressesScreen() {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const blockDialog = useDisclosure();
    const toggleBlock = useBlockToggle();
    const { data: people, error, refetch } = useGetBlockedPeopleQuery();

    function renderPerson({ item: person }) {
        const unblockButton = (
            <Button
                variant="secondary"
                size="small"
                label={t('blocked.unblock')}
                aria-label={t('blocked.unblockPerson', { name: person.displayName })}
                onPress={() => toggleBlock(person)}
            />
        );
        return <PersonRow person={person} hasBlockedMark={false} trailing={unblockButton} />;
    }

    function renderContent() {
        if (error) {
            return <ErrorState error={error} onRetry={refetch} />;
        }
        if (!people) {
            return <SkeletonRows avatarSize={PERSON_AVATAR_SIZE} />;
        }
        if (people.length === 0) {
            return (
                <EmptyState icon="account-cancel-outline" title={t('blocked.emptyTitle')} message={t('blocked.effect')} />
            );
        }
        return (
            <FlashList
                data={people}
                keyExtractor={person => person.address}
                renderItem={renderPerson}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Text variant="secondary" color="onSurfaceVariant" style={styles.explanation}>
                        {t('blocked.effect')}
                    </Text>
                }
            />
        );
    }

    return (
        <Screen>
            <Header title={t('blocked.title')} />
            <ConnectionBanner offlineMessage={t('blocked.offline')} />
            {renderContent()}
            <Fab icon="cancel" label={t('blocked.add')} onPress={blockDialog.open} />
            <TextPromptDialog
                isVisible={blockDialog.isVisible}
                onClose={blockDialog.close}
                title={t('blocked.add')}
                label={t('addressField.label')}
                placeholder={t('addressField.placeholder')}
                submitLabel={t('blocked.block')}
                keyboardType="email-address"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                area="contacts"
                onSubmit={addressText => dispatch(blockTypedAddress(addressText))}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    list: { paddingBottom: sizes.fabClearance },
});
