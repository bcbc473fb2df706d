import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import FeatureRow from '~/components/FeatureRow';
import FormScreen from '~/components/FormScreen';
import Logo from '~/components/Logo';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';
import { selectEndReason } from '~/store/reducers/session';

const END_REASON_ICONS = { signedOutRemotely: 'logout', accountDeleted: 'trash-can-outline' };
const FEATURE_ICONS = { mail: 'email-lock-outline', chats: 'message-lock-outline', aliases: 'shield-account-outline' };

export default function WelcomeScreen({ navigation }) {
    const { t } = useTranslation('auth');
    const endReason = useSelector(selectEndReason);
    const { isCompact } = useWindowLayout();
    const headlineStyle = !isCompact && styles.largeHeadline;

    return (
        <FormScreen
            footer={
                <View style={styles.buttons}>
                    <Button label={t('welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
                    <Button variant="secondary" label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
                </View>
            }
        >
            {END_REASON_ICONS[endReason] && (
                <Banner
                    isInline
                    tone="warning"
                    icon={END_REASON_ICONS[endReason]}
                    message={t(`welcome.${endReason}`)}
                    style={styles.banner}
                />
            )}
            <View style={[styles.content, isCompact && styles.compactContent]}>
                <Logo size={isCompact ? 48 : 76} />
                <View style={styles.introduction}>
                    <Text variant="display" role="heading" style={headlineStyle}>
                        {t('welcome.headline')}
                        <Text variant="display" color="primary" style={headlineStyle}>
                            {t('welcome.headlineAccent')}
                        </Text>
                    </Text>
                    <Text variant={isCompact ? 'secondary' : 'body'} color="onSurfaceVariant">
                        {t('welcome.description')}
                    </Text>
                </View>
                <View style={styles.features}>
                    {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
                        <FeatureRow
                            key={name}
                            icon={icon}
                            title={t(`welcome.${name}.title`)}
                            description={t(`welcome.${name}.description`)}
                        />
                    ))}
                </View>
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    banner: { marginTop: spacing.md },
    content: { flexGrow: 1, justifyContent: 'center', gap: 28, paddingTop: spacing.sm },
    compactContent: { gap: spacing.lg },
    introduction: { gap: spacing.md },
    largeHeadline: { fontSize: 36, lineHeight: 42, letterSpacing: -0.9 },
    features: { gap: spacing.lg },
    buttons: { gap: spacing.md },
});
