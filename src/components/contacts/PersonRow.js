import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import Icon from '~/components/Icon';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { spacing } from '~/global/theme';

import VerifiedMark from './VerifiedMark';

const AVATAR_SIZE = 40;

export default function PersonRow({
    person,
    trailing,
    isBusy = false,
    hasBlockedMark = person.isBlocked,
    onPress,
    ...touchableProps
}) {
    const { t } = useTranslation('contacts');
    const title = person.isSelf ? t('you') : person.displayName;
    const isTitleAddress = title === person.address;
    const content = (
        <>
            <Avatar address={person.address} name={person.name} size={AVATAR_SIZE} />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text weight="medium" numberOfLines={isTitleAddress ? 4 : 1} style={styles.title}>
                        {title}
                    </Text>
                    {person.isVerified && <VerifiedMark />}
                    {person.hasKeyChanged && (
                        <Icon name="shield-alert" size={16} color="warning" label={t('keyChange.label')} />
                    )}
                    {hasBlockedMark && <Icon name="cancel" size={16} color="error" label={t('blocked.label')} />}
                </View>
                {!isTitleAddress && (
                    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
                        {person.address}
                    </Text>
                )}
            </View>
            {isBusy ? <Spinner /> : trailing && <View>{trailing}</View>}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            label={title}
            accessibilityHint={person.address}
            onPress={() => onPress(person)}
            style={styles.row}
            {...touchableProps}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: spacing.lg, paddingVertical: 10 },
    texts: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
});
