import { StyleSheet } from 'react-native';

import { spacing } from '~/global/theme';

export const composerStyles = StyleSheet.create({
    inputRow: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
});
