import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import FormScreen from '~/components/FormScreen';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useCopyText } from '~/hooks/useCopyText';
import { useWindowLayout } from '~/hooks/useWindowLayout';

const MIN_THREE_COLUMN_WIDTH = 380;
const MIN_TWO_COLUMN_WIDTH = 260;

/** `scaledWidth` is the window's width divided by the font scale. */
function getColumnCount(scaledWidth) {
    if (scaledWidth >= MIN_THREE_COLUMN_WIDTH) {
        return 3;
    }
    return scaledWidth >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}

/** The step that shows a new recovery code. `screenProps` go to its `FormScreen`. */
export default function RecoveryCodeDisplay({ words, onContinue, ...screenProps }) {
    const { t } = useTranslation('auth');
    const copyText = useCopyText();
    const { width, fontScale } = useWindowDimensions();
    const { isCompact } = useWindowLayout();
    const cellStyle = [
        styles.cell,
        isCompact && styles.compactCell,
        { minWidth: `${Math.floor(100 / getColumnCount(width / fontScale))}%` },
    ];

    return (
        <FormScreen title={t('recoveryCode.title')} description={t('recoveryCode.description')} {...screenProps}>
            <View style={styles.code}>
                <Card style={styles.grid}>
                    {words.map((word, index) => (
                        <View
                            key={index}
                            accessible
                            aria-label={t('recoveryCode.word', { position: index + 1, word })}
                            style={cellStyle}
                        >
                            <Text variant="caption" color="onSurfaceVariant" align="right" style={styles.position}>
                                {index + 1}
                            </Text>
                            <Text weight="medium">{word}</Text>
                        </View>
                    ))}
                </Card>
                <Button
                    variant="text"
                    icon="content-copy"
                    label={t('actions.copy')}
                    onPress={() => copyText(words.join(' '), t('recoveryCode.copied'))}
                    style={styles.copyButton}
                />
                <Banner isInline tone="warning" icon="alert-outline" message={t('recoveryCode.warning')} />
            </View>
            {/* Not in the footer: on a small screen the user must scroll past every word to reach it. */}
            <Button label={t('recoveryCode.continue')} onPress={onContinue} style={styles.continueButton} />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    code: { gap: spacing.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
    cell: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 7 },
    compactCell: { paddingVertical: 3 },
    position: { minWidth: 16 },
    copyButton: { alignSelf: 'center' },
    continueButton: { marginTop: 'auto' },
});
