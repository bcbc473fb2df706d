import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useCopyText } from '~/hooks/useCopyText';
import { useServices } from '~/hooks/useServices';

/** Shows where `link`, a result of `inspectLink`, really leads before it opens. */
export default function LinkSheet({ link, isVisible, onClose }) {
    const { t } = useTranslation('message');
    const { linking } = useServices();
    const copyText = useCopyText();

    const openLink = useAsyncAction(
        () => {
            onClose();
            return linking.openUrl(link.url);
        },
        { showsSnackbar: true },
    );

    function copyLink() {
        onClose();
        copyText(link.url, t('link.copied'));
    }

    if (!link) {
        return null;
    }
    return (
        <BottomSheet isVisible={isVisible} onClose={onClose}>
            <Text variant="secondary" color="onSurfaceVariant" align="center" style={styles.hostLabel}>
                {t('link.title')}
            </Text>
            {/* Never truncated: the end of a host name identifies its owner. */}
            <Text variant="title" align="center" role="heading">
                {link.host}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" align="center" numberOfLines={4} style={styles.url}>
                {link.url}
            </Text>
            {link.removedParameterCount > 0 && (
                <Banner
                    isInline
                    tone="accent"
                    icon="shield-check"
                    message={t('link.trackingRemoved', { count: link.removedParameterCount })}
                />
            )}
            {link.hasLookalikeRisk && <Banner isInline tone="warning" icon="alert-outline" message={t('link.lookalike')} />}
            {!link.isEncrypted && (
                <Banner isInline tone="warning" icon="lock-open-variant-outline" message={t('link.unencrypted')} />
            )}
            <Button
                variant={link.hasLookalikeRisk ? 'secondary' : 'primary'}
                icon="open-in-new"
                label={t('link.open')}
                onPress={() => openLink.run()}
            />
            <Button variant="secondary" icon="content-copy" label={t('link.copy')} onPress={copyLink} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    hostLabel: { marginTop: spacing.xs, marginBottom: -spacing.sm },
    url: { marginBottom: spacing.xs },
});
