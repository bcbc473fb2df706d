import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { acceptKeyChange } from '~/store/actions/contacts';
import { useGetPeopleQuery } from '~/store/queries/contacts';

/**
 * Warns about the first of `addresses` whose key change is not accepted, and renders nothing if there is none.
 * It has the screen gutter unless `isInline`.
 */
export default function KeyChangeNotice({ addresses, isInline = false, style }) {
    const { t } = useTranslation('contacts');
    const styles = useStyles();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { data: people } = useGetPeopleQuery(addresses);
    const person = people?.find(candidate => candidate.hasKeyChanged);
    const acceptance = useAsyncAction(() => dispatch(acceptKeyChange(person.address)), { showsSnackbar: true });

    if (!person) {
        return null;
    }
    return (
        <View style={[styles.notice, !isInline && styles.gutter, style]}>
            <View style={styles.message}>
                <Icon name="shield-alert-outline" size={20} color="warning" />
                <View style={styles.texts}>
                    <Text variant="secondary" weight="semibold" color="warning" role="alert">
                        {t('keyChange.title', { name: person.displayName })}
                    </Text>
                    <Text variant="secondary">{t('keyChange.message')}</Text>
                </View>
            </View>
            <View style={styles.buttons}>
                <Button
                    variant="text"
                    size="small"
                    label={t('keyChange.verify')}
                    onPress={() => navigation.navigate('SafetyNumber', { address: person.address })}
                />
                <Button
                    variant="text"
                    size="small"
                    label={t('keyChange.accept')}
                    isBusy={acceptance.isBusy}
                    onPress={acceptance.run}
                />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    notice: { borderRadius: radii.card, backgroundColor: colors.warningContainer },
    gutter: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
    message: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    texts: { flex: 1, gap: spacing.xs },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: spacing.xs },
}));
