import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import KeyChangeNotice from '~/components/contacts/KeyChangeNotice';
import AttachmentList from '~/components/files/AttachmentList';
import Text from '~/components/Text';
import { getDomain } from '~/global/addresses';
import { getMailAlias, isForward } from '~/global/compose/replies';
import { splitAttachments } from '~/global/message/attachments';
import { spacing } from '~/global/theme';
import { useGetPersonQuery } from '~/store/queries/contacts';

import MailBody from './MailBody';
import MessageBadges from './MessageBadges';
import MessageHeader from './MessageHeader';
import UnsubscribeNotice from './UnsubscribeNotice';

/** A message can carry an unpinned key while no change is waiting to be accepted. It still gets a warning. */
function KeyWarning({ address }) {
    const { t } = useTranslation('message');
    const { data: sender } = useGetPersonQuery(address);

    if (sender?.hasKeyChanged) {
        return <KeyChangeNotice addresses={[address]} isInline />;
    }
    return <Banner isInline tone="warning" icon="shield-alert-outline" message={t('security.keyChanged')} />;
}

function BodyWithAttachments({ message }) {
    const { t } = useTranslation('message');
    const { content } = message;
    const { files, inlineImages } = splitAttachments(content);
    // A photo increases the body's height when it loads, which would move a list below the body during a press.
    const hasInlinePhoto = files.some(file => inlineImages.includes(file));

    if (!content.html && !content.text.trim()) {
        return (
            <>
                <Text color="onSurfaceVariant">{t('body.empty')}</Text>
                <AttachmentList files={files} />
            </>
        );
    }
    return (
        <>
            {hasInlinePhoto && <AttachmentList files={files} isHorizontal />}
            <MailBody
                content={content}
                alias={getMailAlias(message)}
                canLoadRemoteImages
                isHistoryCollapsible={!isForward(message)}
            >
                {!hasInlinePhoto && <AttachmentList files={files} />}
            </MailBody>
        </>
    );
}

function MessageContent({ message }) {
    const { t } = useTranslation('message');

    if (!message.content) {
        return (
            <Banner
                isInline
                tone="error"
                icon="alert-circle-outline"
                message={t('unreadableTitle')}
                detail={t('security.unreadable')}
            />
        );
    }
    return (
        <>
            <UnsubscribeNotice message={message} />
            <BodyWithAttachments message={message} />
        </>
    );
}

export default function ExpandedMessage({ message, hasBadges, onMenuPress }) {
    const { t } = useTranslation('message');
    const { from, spamReason } = message;

    return (
        <View style={styles.container}>
            <MessageHeader message={message} onMenuPress={onMenuPress} />
            {hasBadges && <MessageBadges message={message} />}
            {message.security === 'keyChanged' && <KeyWarning address={from.address} />}
            {spamReason && message.folder === 'spam' && (
                <Banner
                    isInline
                    tone="warning"
                    icon="alert-octagon-outline"
                    message={t(`spam.${spamReason}.title`)}
                    detail={t(`spam.${spamReason}.detail`, { domain: getDomain(from.address) })}
                />
            )}
            <MessageContent message={message} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
