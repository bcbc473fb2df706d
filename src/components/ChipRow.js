import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/global/theme';

import Chip from './Chip';

/** A horizontally scrolling single choice among `options`, each `{ value, label, count }`. */
export default function ChipRow({ options, value, onChange, style }) {
    return (
        <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.row, style]}
            contentContainerStyle={styles.content}
        >
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    role="tab"
                    label={option.label}
                    count={option.count}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
