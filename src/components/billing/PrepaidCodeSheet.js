import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import SheetTextField from '~/components/SheetTextField';
import Text from '~/components/Text';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useServices } from '~/hooks/useServices';
import { subscribeToCodeRequests } from '~/store/actions/billing';

import { formatProduct } from './billingText';

/** Opens when a purchase of `product` asks for a prepaid code. `shopUrl` is where the operator sells codes, or null. */
export default function PrepaidCodeSheet({ product, price, shopUrl }) {
    const { t } = useTranslation('billing');
    const dispatch = useDispatch();
    const { linking } = useServices();
    const mailDomain = useMailDomain();
    const [request, setRequest] = useState(null);
    const [code, setCode] = useState('');
    const redemption = useAsyncAction(redeemCode, { area: 'billing' });
    const shopVisit = useAsyncAction(() => linking.openUrl(shopUrl), { showsSnackbar: true });
    const otherProduct = redemption.error?.code === 'receipt_product_mismatch' ? redemption.error.details : null;
    const hasCode = code.trim() !== '';

    useEffect(() => dispatch(subscribeToCodeRequests(setRequest)), [dispatch]);

    async function redeemCode(productId) {
        await request.submitCode(code, productId);
        setRequest(null);
        setCode('');
    }

    function handleChangeText(text) {
        setCode(text);
        redemption.clearError();
    }

    function handleClose() {
        request.cancel();
        setRequest(null);
        redemption.clearError();
    }

    return (
        <BottomSheet
            isVisible={request !== null}
            onClose={handleClose}
            title={t('code.title')}
            description={otherProduct ? undefined : t('code.description', { product: formatProduct(product), price })}
        >
            <SheetTextField
                label={t('code.label')}
                placeholder={t('code.placeholder')}
                value={code}
                errorText={
                    otherProduct ? t('code.otherProduct', { product: formatProduct(otherProduct) }) : redemption.errorText
                }
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                // A code is longer than one line, and the user must be able to check all of it.
                multiline
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                inputStyle={styles.input}
                onChangeText={handleChangeText}
                onSubmitEditing={() => hasCode && redemption.run(request.productId)}
            />
            <Button
                label={otherProduct ? t('code.redeemOther', { product: formatProduct(otherProduct) }) : t('code.redeem')}
                disabled={!hasCode}
                isBusy={redemption.isBusy}
                onPress={() => redemption.run((otherProduct ?? request).productId)}
            />
            {shopUrl ? (
                <Button
                    variant="text"
                    label={t('code.buy', { host: new URL(shopUrl).host })}
                    trailingIcon="open-in-new"
                    onPress={shopVisit.run}
                />
            ) : (
                <Text variant="secondary" color="onSurfaceVariant" align="center">
                    {t('code.askOperator', { mailDomain })}
                </Text>
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 72, maxHeight: 120 },
});
