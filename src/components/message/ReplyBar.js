import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import IconButton from '~/components/IconButton';
import { canReplyAll } from '~/global/message/replyOptions';
import { sizes, spacing } from '~/global/theme';

export default function ReplyBar({ message }) {
    const { t } = useTranslation('message');
    const navigation = useNavigation();
    const openCompose = params => navigation.navigate('Compose', params);

    return (
        <View style={styles.bar}>
            <Button
                icon="reply"
                label={t('commands.reply')}
                onPress={() => openCompose({ replyToMailId: message.id })}
                style={styles.button}
            />
            {canReplyAll(message) && (
                <IconButton
                    variant="surface"
                    icon="reply-all"
                    label={t('commands.replyAll')}
                    onPress={() => openCompose({ replyToMailId: message.id, replyAll: true })}
                    style={styles.iconButton}
                />
            )}
            <Button
                variant="secondary"
                icon="share"
                label={t('commands.forward')}
                onPress={() => openCompose({ forwardMailId: message.id })}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
    iconButton: { width: sizes.button, height: sizes.button },
});
