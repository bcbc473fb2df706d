import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '~/components/ConnectionBanner';
import { spacing } from '~/global/theme';

/** The connection banner of a form whose request cannot be queued. `gutter` is the form's horizontal margin. */
export default function ConnectionRequiredBanner({ gutter = spacing.xl }) {
    const { t } = useTranslation('settings');

    return (
        <ConnectionBanner offlineMessage={t('connectionRequired')} style={[styles.banner, { marginHorizontal: gutter }]} />
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
});
