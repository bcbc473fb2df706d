import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import Card from '~/components/Card';
import { RevealFieldContext } from '~/components/FormScrollView';
import Icon from '~/components/Icon';
import IconTile from '~/components/IconTile';
import Text from '~/components/Text';
import TransferProgress from '~/components/TransferProgress';
import { spacing } from '~/global/theme';

import ExportedFileRow from './ExportedFileRow';
import { useExport } from './useExport';
import { useLeaveConfirmation } from './useLeaveConfirmation';

const ICONS_BY_CATEGORY = {
    mail: 'email-outline',
    chats: 'message-text-outline',
    contacts: 'account-multiple-outline',
    aliases: 'shield-account-outline',
    vault: 'safe-square-outline',
};

/** `actionLabel` and `onAction` replace the button that starts the export. With `startsOnMount` it needs no press. */
export default function ExportCard({ category, startsOnMount = false, actionLabel, onAction }) {
    const { t } = useTranslation('export');
    const { start, cancel, isRunning, percent, result, errorText } = useExport(category);
    const [savedPaths, setSavedPaths] = useState([]);
    const cardRef = useRef(null);
    const revealCard = useContext(RevealFieldContext);
    const title = t(`categories.${category}.title`);
    const hasFiles = result?.files.length > 0;
    const hasUnsavedFiles = hasFiles && result.files.some(file => !savedPaths.includes(file.path));
    const filesText = t(hasUnsavedFiles ? 'saveReminder' : 'saved');
    const resultText = hasFiles ? filesText : t('empty');
    const label = actionLabel ?? t(errorText ? 'actions.retry' : 'start');

    useLeaveConfirmation(isRunning || hasUnsavedFiles);
    useEffect(() => {
        if (startsOnMount) {
            start();
        }
    }, [startsOnMount, start]);

    // The progress, the error and the files extend the card, possibly past the end of the screen.
    useEffect(() => {
        if (isRunning || errorText || result) {
            revealCard(cardRef.current);
        }
    }, [isRunning, errorText, result, revealCard]);

    return (
        <Card ref={cardRef} style={styles.card}>
            <View style={styles.summary}>
                <IconTile icon={ICONS_BY_CATEGORY[category]} />
                <View style={styles.texts}>
                    <Text weight="medium">{title}</Text>
                    <Text variant="secondary" color="onSurfaceVariant">
                        {result ? resultText : t(`categories.${category}.description`)}
                    </Text>
                </View>
                {hasFiles && !hasUnsavedFiles && <Icon name="check-circle" color="primary" />}
                {!result && !isRunning && (
                    <Button
                        size="small"
                        variant="tonal"
                        label={label}
                        aria-label={`${label} ${title}`}
                        onPress={onAction ?? start}
                    />
                )}
            </View>
            {isRunning && (
                <TransferProgress
                    progress={percent / 100}
                    label={t('progress', { percent })}
                    onCancel={cancel}
                    style={styles.progress}
                />
            )}
            {errorText && <Banner isInline tone="error" icon="alert-circle-outline" message={errorText} />}
            {result?.files.map(file => (
                <ExportedFileRow key={file.path} file={file} onSaved={() => setSavedPaths(paths => [...paths, file.path])} />
            ))}
            {result?.skippedCount > 0 && (
                <Banner
                    isInline
                    tone="warning"
                    icon="alert-outline"
                    message={t('skipped', { count: result.skippedCount })}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
    progress: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
