import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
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

/** The step that shows a new recovery code. On a compact screen, Copy moves to the header so that every word fits. */
export default function RecoveryCodeDisplay({ overline, words, onContinue }) {
    const { t } = useTranslation('auth');
    const copyText = useCopyText();
    const { width, fontScale } = useWindowDimensions();
    const { isCompact } = useWindowLayout();
    const copyWords = () => copyText(words.join(' '), t('recoveryCode.copied'));
    const cellStyle = [
        styles.cell,
        isCompact && styles.compactCell,
        { minWidth: `${Math.floor(100 / getColumnCount(width / fontScale))}%` },
    ];

    return (
        <FormScreen
            header={
                <Header actions={[isCompact && { icon: 'content-copy', label: t('actions.copy'), onPress: copyWords }]} />
            }
            overline={overline}
            title={t('recoveryCode.title')}
            description={t('recoveryCode.description')}
            footer={<Button label={t('recoveryCode.continue')} onPress={onContinue} />}
        >
            <View style={styles.code}>
                <Card style={[styles.grid, isCompact && styles.compactGrid]}>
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
                {!isCompact && (
                    <Button
                        variant="text"
                        icon="content-copy"
                        label={t('actions.copy')}
                        onPress={copyWords}
                        style={styles.copyButton}
                    />
                )}
                <Banner isInline tone="warning" icon="alert-outline" message={t('recoveryCode.warning')} />
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    code: { gap: spacing.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
    compactGrid: { marginBottom: spacing.xs, paddingVertical: spacing.sm },
    cell: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 7 },
    compactCell: { paddingVertical: 0 },
    position: { minWidth: 16 },
    copyButton: { alignSelf: 'center' },
});
