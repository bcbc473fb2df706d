import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import CodeScanner from '~/components/contacts/CodeScanner';
import LinkForm from '~/components/contacts/LinkForm';
import { useCameraPermission } from '~/components/contacts/useCameraPermission';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import { parseAddressList } from '~/global/compose/addressList';
import { parseContactCode } from '~/global/contacts/codes';
import { parseTypedAddress } from '~/global/contacts/typedAddress';
import { AppError } from '~/global/errors';
import { replaceIfFocused } from '~/global/focusedNavigation';
import { isInviteLink } from '~/global/groups/inviteLink';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDisclosure } from '~/hooks/useDisclosure';
import { useMailDomain } from '~/hooks/useMailDomain';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { addContactFromCode, resolveTypedAddress } from '~/store/actions/contacts';

/** Opens a group invite, a contact code or an address, from the camera or from pasted text. */
export default function ScanCodeScreen({ navigation }) {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { linking } = useServices();
    const mailDomain = useMailDomain();
    const permission = useCameraPermission();
    const linkSheet = useDisclosure();
    const linkFieldRef = useRef(null);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    async function openCode(text, { isScanned }) {
        // Any short word or `@handle` in a QR code would parse as a username.
        const canBeAddress = !isScanned || /\S@/.test(text);
        if (isInviteLink(text)) {
            replaceIfFocused(navigation, 'JoinGroup', { link: text });
        } else if (parseContactCode(text)) {
            const address = await dispatch(addContactFromCode(text, { isScanned }));
            showSnackbar({ message: t(isScanned ? 'scan.addedAndVerified' : 'scan.added') });
            replaceIfFocused(navigation, 'Contact', { address });
        } else if (canBeAddress && parseTypedAddress(text, mailDomain)) {
            const address = await dispatch(resolveTypedAddress(text));
            replaceIfFocused(navigation, 'Contact', { address, suggestedName: parseAddressList(text)[0]?.name });
        } else {
            throw new AppError('unrecognized_code', 'text is not an invite link, a contact code or an address');
        }
    }

    const scan = useAsyncAction(text => openCode(text, { isScanned: true }), { area: 'contacts' });
    const header = <Header title={t('scan.title')} />;
    const linkForm = <LinkForm fieldRef={linkFieldRef} onSubmit={text => openCode(text, { isScanned: false })} />;

    if (permission === 'denied') {
        return (
            <FormScreen header={header} title={t('scan.deniedTitle')} description={t('scan.deniedMessage')}>
                {linkForm}
                <Button variant="text" label={t('actions.openSettings')} onPress={() => linking.openSettings()} />
            </FormScreen>
        );
    }
    if (hasCameraFailed) {
        return (
            <FormScreen header={header} title={t('scan.failedTitle')} description={t('scan.failedMessage')}>
                {linkForm}
                <Button variant="text" label={t('scan.retryCamera')} onPress={() => setHasCameraFailed(false)} />
            </FormScreen>
        );
    }
    return (
        <Screen>
            {header}
            <View style={styles.content}>
                {permission === 'granted' && (
                    <CodeScanner
                        hint={t('scan.hint')}
                        isBusy={scan.isBusy}
                        onScan={scan.run}
                        onError={() => setHasCameraFailed(true)}
                    />
                )}
                {scan.error && <Banner isInline tone="error" icon="alert-circle-outline" message={scan.errorText} />}
                <Button variant="secondary" icon="link-variant" label={t('scan.enterLink')} onPress={linkSheet.open} />
                <Button variant="text" label={t('scan.showMyCode')} onPress={() => navigation.popTo('MyCode')} />
            </View>
            <BottomSheet
                isVisible={linkSheet.isVisible}
                onClose={linkSheet.close}
                title={t('scan.linkTitle')}
                initialFocusRef={linkFieldRef}
            >
                {linkForm}
            </BottomSheet>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        justifyContent: 'flex-end',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
});
