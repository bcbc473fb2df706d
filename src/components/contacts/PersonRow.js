import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Avatar from '~/components/Avatar';
import Icon from '~/components/Icon';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getDomain, getLocalPart } from '~/global/addresses';
import { spacing } from '~/global/theme';

import { formatWrappingAddress } from './addressText';
import VerifiedMark from './VerifiedMark';

export const PERSON_AVATAR_SIZE = 40;

/** An external address without a name is split over the two texts, which then wrap to show all of it. */
function getRowTexts(name, address) {
    if (name !== address) {
        return { title: name, subtitle: address, lineCount: 1 };
    }
    return {
        title: formatWrappingAddress(getLocalPart(address)),
        subtitle: `@${formatWrappingAddress(getDomain(address))}`,
        lineCount: 2,
    };
}

export default function PersonRow({
    person,
    trailing,
    isBusy = false,
    hasBlockedMark = person.isBlocked,
    onPress,
    ...touchableProps
}) {
    const { t } = useTranslation('contacts');
    const name = person.isSelf ? t('you') : person.displayName;
    const { title, subtitle, lineCount } = getRowTexts(name, person.address);
    const content = (
        <>
            <Avatar address={person.address} name={person.name} size={PERSON_AVATAR_SIZE} />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text weight="medium" numberOfLines={lineCount} style={styles.title}>
                        {title}
                    </Text>
                    {person.isVerified && <VerifiedMark />}
                    {person.hasKeyChanged && (
                        <Icon name="shield-alert" size={16} color="warning" label={t('keyChange.label')} />
                    )}
                    {hasBlockedMark && <Icon name="cancel" size={16} color="error" label={t('blocked.label')} />}
                </View>
                <Text variant="secondary" color="onSurfaceVariant" numberOfLines={lineCount}>
                    {subtitle}
                </Text>
            </View>
            {isBusy ? <Spinner /> : trailing && <View>{trailing}</View>}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            label={name}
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
