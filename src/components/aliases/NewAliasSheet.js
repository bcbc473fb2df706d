import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import Chip from '~/components/Chip';
import SheetTextField from '~/components/SheetTextField';
import Text from '~/components/Text';
import { AUTO_DISABLE_OPTIONS, MAX_LABEL_LENGTH, PAID_ALIAS_LIMIT, predictCreationError } from '~/global/aliases/aliases';
import { getErrorText } from '~/global/i18n/errorText';
import { makeStyles, spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { createAlias, createAliasId } from '~/store/actions/aliases';
import { useGetAccountQuery } from '~/store/queries/account';

function isResolvedByPlan(error) {
    return (
        error.code === 'subscription_needed' ||
        (error.code === 'alias_limit_reached' && error.details.limit < PAID_ALIAS_LIMIT)
    );
}

export default function NewAliasSheet({ aliasCount, isVisible, onClose }) {
    const { t } = useTranslation('aliases');
    const styles = useStyles();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const copyText = useCopyText();
    const { data: account } = useGetAccountQuery();
    const [label, setLabel] = useState('');
    const [autoDisable, setAutoDisable] = useState('never');
    // A retry after a lost response repeats the id, so it cannot create a second alias.
    const aliasIdRef = useRef(null);

    const creation = useAsyncAction(
        async () => {
            aliasIdRef.current ??= dispatch(createAliasId());
            const alias = await dispatch(createAlias({ id: aliasIdRef.current, label, autoDisable }));
            aliasIdRef.current = null;
            setLabel('');
            setAutoDisable('never');
            onClose();
            copyText(alias.address, t('results.created'));
        },
        { area: 'aliases' },
    );

    // The alias that is being created can itself reach the limit.
    const isIdle = isVisible && !creation.isBusy;
    const error = creation.error ?? (isIdle && account ? predictCreationError(account.plan, aliasCount) : null);

    function closeSheet() {
        aliasIdRef.current = null;
        creation.clearError();
        onClose();
    }

    function showPlans() {
        closeSheet();
        navigation.navigate('Subscription');
    }

    return (
        <BottomSheet
            isVisible={isVisible}
            onClose={closeSheet}
            title={t('create.title')}
            description={t('create.description')}
        >
            <SheetTextField
                label={t('label.field')}
                placeholder={t('label.placeholder')}
                helperText={t('label.help')}
                value={label}
                onChangeText={setLabel}
                maxLength={MAX_LABEL_LENGTH}
                autoCapitalize="sentences"
                autoComplete="off"
                returnKeyType="done"
                onSubmitEditing={() => creation.run()}
            />
            <Text variant="secondary" weight="medium" color="onSurfaceVariant" style={styles.optionsLabel}>
                {t('autoDisable.field')}
            </Text>
            <View role="radiogroup" style={styles.options}>
                {AUTO_DISABLE_OPTIONS.map(option => (
                    <Chip
                        key={option}
                        role="radio"
                        aria-checked={option === autoDisable}
                        label={t(`autoDisable.options.${option}`)}
                        isSelected={option === autoDisable}
                        onPress={() => setAutoDisable(option)}
                        style={[styles.option, option !== autoDisable && styles.unselectedOption]}
                    />
                ))}
            </View>
            {error && (
                <Banner
                    isInline
                    tone="error"
                    icon="alert-circle-outline"
                    message={getErrorText(error, 'aliases')}
                    actionLabel={isResolvedByPlan(error) && t('actions.seePlans')}
                    onAction={showPlans}
                />
            )}
            <Button label={t('create.submit')} isBusy={creation.isBusy} onPress={() => creation.run()} />
        </BottomSheet>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    optionsLabel: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.sm },
    option: { flexGrow: 1, paddingHorizontal: spacing.sm },
    unselectedOption: { backgroundColor: colors.surfaceVariant },
}));
