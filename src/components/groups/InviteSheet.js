import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import QrCodeCard from '~/components/QrCodeCard';
import { spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';

export default function InviteSheet({ isVisible, onClose, groupName, link, onShare, onRevoke }) {
    const { t } = useTranslation('groups');
    const copyText = useCopyText();

    function copyLink() {
        onClose();
        copyText(link, t('invite.copied'));
    }

    return (
        <BottomSheet
            isVisible={isVisible}
            onClose={onClose}
            title={t('invite.title', { groupName })}
            description={t('invite.description')}
        >
            <QrCodeCard value={link} label={t('invite.codeLabel')} size={176} />
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    icon="content-copy"
                    label={t('invite.copy')}
                    onPress={copyLink}
                    style={styles.button}
                />
                <Button icon="share-variant" label={t('actions.share')} onPress={onShare} style={styles.button} />
            </View>
            <Button variant="dangerText" label={t('invite.revoke')} onPress={onRevoke} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs, marginHorizontal: -spacing.sm },
    button: { flex: 1 },
});
