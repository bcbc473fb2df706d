import { StyleSheet } from 'react-native';

import Text from '~/components/Text';
import { formatDay } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useToday } from '~/hooks/useToday';

export default function DaySeparator({ time }) {
    const today = useToday();

    return (
        <Text variant="caption" weight="semibold" color="onSurfaceVariant" align="center" role="heading" style={styles.day}>
            {formatDay(time, today)}
        </Text>
    );
}

const styles = StyleSheet.create({
    day: { paddingTop: spacing.xs, paddingBottom: 10 },
});
