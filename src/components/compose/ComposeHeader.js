import { memo, useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Button from '~/components/Button';
import FileSourceSheet from '~/components/files/FileSourceSheet';
import Header from '~/components/Header';
import PlanBanner from '~/components/PlanBanner';
import { canPlanSend, isPlanError } from '~/global/compose/sendChecks';
import { AppError } from '~/global/errors';
import { formatBytes } from '~/global/i18n/formatters';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDisclosure } from '~/hooks/useDisclosure';
import { usePlanStatus } from '~/hooks/usePlanStatus';

import { useSendAction } from './useSendAction';

const NO_BREAK_SPACE = '\u00A0';

function createRefusedFilesError([firstFile, ...otherFiles]) {
    const size = formatBytes(firstFile.sizeBytes).replace(' ', NO_BREAK_SPACE);
    const details = { count: otherFiles.length + 1, fileName: firstFile.fileName, size };
    return new AppError('files_refused', `${details.count} files exceed the attachment limit`, details);
}

/** The actions of the Compose screen, and the banner that explains why the last one was refused. */
function ComposeHeader({ editor, title, saveStatus, getRecipientStatus, onMissingRecipient }) {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const fileSheet = useDisclosure();
    const planStatus = usePlanStatus();
    const sending = useSendAction(editor, getRecipientStatus, onMissingRecipient);
    const attaching = useAsyncAction(attachFiles, { area: 'compose' });
    const needsPlan = Boolean(sending.error) && isPlanError(sending.error);
    const clearSendError = sending.clearError;

    // An edit can correct every refusal but that of the plan.
    useEffect(() => (needsPlan ? undefined : editor.subscribeToEdits(clearSendError)), [editor, needsPlan, clearSendError]);

    async function attachFiles(temporaryFiles) {
        const refusedFiles = await editor.addFiles(temporaryFiles);
        if (refusedFiles.length > 0) {
            throw createRefusedFilesError(refusedFiles);
        }
    }

    function showPlans() {
        clearSendError();
        navigation.navigate('Subscription');
    }

    return (
        <>
            <Header
                leading="close"
                title={title}
                subtitle={saveStatus === 'new' ? undefined : t(`saveStatus.${saveStatus}`)}
                actions={[{ icon: 'paperclip', label: t('attach'), isBusy: attaching.isBusy, onPress: fileSheet.open }]}
                trailing={
                    <Button
                        size="small"
                        label={t('send')}
                        trailingIcon="send"
                        isBusy={sending.isBusy}
                        onPress={sending.run}
                    />
                }
            />
            {planStatus && !canPlanSend(planStatus) && !needsPlan && <PlanBanner />}
            {sending.error && (
                <Banner
                    tone="error"
                    icon="alert-circle-outline"
                    message={sending.errorText}
                    detail={needsPlan ? t('draftKept') : undefined}
                    actionLabel={needsPlan ? t('actions.seePlans') : undefined}
                    onAction={showPlans}
                />
            )}
            {attaching.error && (
                <Banner
                    tone="error"
                    icon="paperclip"
                    message={attaching.errorText}
                    actionLabel={t('actions.dismiss')}
                    onAction={attaching.clearError}
                />
            )}
            <FileSourceSheet
                isVisible={fileSheet.isVisible}
                title={t('attach')}
                onDismiss={fileSheet.close}
                onPick={attaching.run}
            />
        </>
    );
}

export default memo(ComposeHeader);
