import { makeStyles, sizes, spacing } from '~/global/theme';

/** The layout that the From, To, Cc and Bcc rows share. */
export const useFieldStyles = makeStyles(({ colors }) => ({
    divider: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
    row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button, paddingHorizontal: spacing.lg },
    label: { alignSelf: 'flex-start', minWidth: 52, paddingRight: spacing.sm, paddingVertical: 15 },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
