import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

export default function CaptureNoticeRow({ event }) {
    const { t } = useTranslation('media');
    const [person] = event.people;

    return (
        <View style={styles.row}>
            <Icon name="cellphone-screenshot" size={16} color="warning" />
            <Text variant="caption" color="warning" style={styles.text}>
                {person ? t('capture.notice', { name: person.displayName }) : t('capture.noticeFromFormerMember')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.sm,
    },
    text: { flexShrink: 1 },
});
