import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import Button from '~/components/Button';
import Dialog from '~/components/Dialog';
import Text from '~/components/Text';

/** Lists those of `selectedPeople` who could not be added to a group, each with the reason from `refusals`. */
export default function RefusalDialog({ refusals, selectedPeople, onClose }) {
    const { t } = useTranslation('groups');

    return (
        <Portal>
            <Dialog
                isVisible
                onClose={onClose}
                title={t('refusals.title', { count: refusals.length })}
                message={refusals.length < selectedPeople.length ? t('refusals.othersAdded') : undefined}
                buttons={<Button variant="text" label={t('actions.continue')} onPress={onClose} />}
            >
                {refusals.map(({ address, code }) => (
                    <View key={address}>
                        <Text weight="medium">
                            {selectedPeople.find(person => person.address === address)?.displayName ?? address}
                        </Text>
                        <Text variant="secondary" color="onSurfaceVariant">
                            {t(`refusals.reasons.${code}`)}
                        </Text>
                    </View>
                ))}
                {refusals.some(({ code }) => code === 'messages_not_accepted') && (
                    <Text variant="secondary" color="onSurfaceVariant">
                        {t('refusals.inviteHint')}
                    </Text>
                )}
            </Dialog>
        </Portal>
    );
}
