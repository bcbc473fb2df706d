import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '~/global/theme';

import IconButton from './IconButton';
import ProgressBar from './ProgressBar';
import Text from './Text';

export default function TransferProgress({ progress, label, onCancel, style }) {
    const { t } = useTranslation();

    return (
        <View style={[styles.row, style]}>
            <ProgressBar progress={progress} label={label} style={styles.bar} />
            <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
                {label}
            </Text>
            {onCancel && (
                <IconButton icon="close" size={20} color="onSurfaceVariant" label={t('actions.cancel')} onPress={onCancel} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    bar: { flex: 1, minWidth: 48, marginRight: spacing.md },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
