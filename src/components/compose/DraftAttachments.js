import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import FileRow from '~/components/files/FileRow';
import { useFileActions } from '~/components/files/useFileActions';
import Text from '~/components/Text';
import { listAttachments } from '~/global/compose/draft';
import { getTotalBytes, MAX_ATTACHMENT_BYTES } from '~/global/compose/sendChecks';
import { formatBytes } from '~/global/i18n/formatters';

/** Lists the attached files with their running total, which includes the inline images of `quote`. */
function DraftAttachments({ editor, attachments, quote }) {
    const { t } = useTranslation('compose');
    const { openFile } = useFileActions();
    const allFiles = listAttachments({ attachments, quote });
    const sizeTexts = { used: formatBytes(getTotalBytes(allFiles)), limit: formatBytes(MAX_ATTACHMENT_BYTES) };

    return (
        <>
            {attachments.map(attachment => (
                <FileRow
                    key={attachment.storageKey}
                    file={attachment}
                    detail={allFiles.length === 1 ? t('attachments.usage', sizeTexts) : undefined}
                    onPress={() => openFile(attachment)}
                    onRemove={() => editor.removeAttachment(attachment)}
                />
            ))}
            {attachments.length > 0 && allFiles.length > 1 && (
                <Text variant="caption" color="onSurfaceVariant" align="right">
                    {t('attachments.total', sizeTexts)}
                </Text>
            )}
        </>
    );
}

export default memo(DraftAttachments);
