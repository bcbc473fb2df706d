import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/global/theme';

import Chip from './Chip';

/** A horizontally scrolling single choice among `options`, each `{ value, label, count }`. */
export default function ChipRow({ options, value, onChange, style }) {
    const scrollViewRef = useRef(null);
    const chipCentersRef = useRef(new Map());
    const [rowWidth, setRowWidth] = useState(0);
    const storeChipCenter = (chipValue, { x, width }) => chipCentersRef.current.set(chipValue, x + width / 2);

    useEffect(() => {
        const selectedCenter = chipCentersRef.current.get(value) ?? 0;
        scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - rowWidth / 2) });
    }, [value, rowWidth]);

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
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
                    onLayout={event => storeChipCenter(option.value, event.nativeEvent.layout)}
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
