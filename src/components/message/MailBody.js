import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import Chip from '~/components/Chip';
import { renderMailDocument } from '~/global/html/document';
import { findQuotedHistoryIndex } from '~/global/html/quotedHistory';
import { getContentHtml } from '~/global/html/textToHtml';
import { splitAttachments } from '~/global/message/attachments';
import { createTheme, DEFAULT_ACCENT_NAME, makeStyles, radii, spacing, useTheme } from '~/global/theme';
import { useServices } from '~/hooks/useServices';
import { loadInlineImages, loadRemoteImages } from '~/store/actions/message';

import LinkSheet from './LinkSheet';
import RemoteImagesNotice from './RemoteImagesNotice';
import { useImageLoader } from './useImageLoader';
import { useLinkPress } from './useLinkPress';

const LIGHT_COLORS = createTheme('light', DEFAULT_ACCENT_NAME).colors;
const INITIAL_HEIGHT = 48;
const MAX_HEIGHT = 200000;

/**
 * Shows the body of mail `content` (`{html, text, attachments}`) without running or loading anything that it refers to.
 * `alias` is the sender for its mailto links. `children` follow the body once its height is known, so they do not move.
 */
export default function MailBody({
    content,
    alias,
    canLoadRemoteImages = false,
    isHistoryCollapsible = false,
    style,
    children,
}) {
    const { html, text, attachments } = content;
    const { t } = useTranslation('message');
    const styles = useStyles();
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const { HtmlView } = useServices();
    const { handleLinkPress, linkSheetProps } = useLinkPress(alias);
    const remoteLoader = useImageLoader(loadRemoteImages);
    const { images: inlineImages, load: loadAttachments, error: inlineError } = useImageLoader(loadInlineImages);
    const [height, setHeight] = useState(null);
    const [isHistoryShown, setIsHistoryShown] = useState(false);

    const fullHtml = useMemo(() => getContentHtml({ html, text }), [html, text]);
    const historyIndex = useMemo(
        () => (isHistoryCollapsible ? findQuotedHistoryIndex(fullHtml) : null),
        [fullHtml, isHistoryCollapsible],
    );
    const shownHtml = historyIndex === null || isHistoryShown ? fullHtml : fullHtml.slice(0, historyIndex);
    const { documentHtml, hasOwnColors, remoteImageUrls, trackerCount } = useMemo(() => {
        const appearance = { themeColors: colors, lightColors: LIGHT_COLORS, fontScale };
        return renderMailDocument(shownHtml, { appearance, remoteImages: remoteLoader.images, inlineImages });
    }, [shownHtml, colors, fontScale, remoteLoader.images, inlineImages]);
    const isMeasured = height !== null;
    const blockedUrls = remoteImageUrls.filter(url => !remoteLoader.images.has(url));

    const inlineAttachments = useMemo(() => splitAttachments({ html, attachments }).inlineImages, [html, attachments]);
    useEffect(() => {
        if (inlineAttachments.length > 0) {
            loadAttachments(inlineAttachments);
        }
    }, [inlineAttachments, loadAttachments]);

    return (
        <View style={[styles.container, style]}>
            {canLoadRemoteImages && (
                <RemoteImagesNotice
                    blockedCount={blockedUrls.length}
                    trackerCount={trackerCount}
                    isLoading={remoteLoader.isLoading}
                    error={remoteLoader.error}
                    onLoad={() => remoteLoader.load(blockedUrls)}
                />
            )}
            {inlineError && (
                <Banner
                    isInline
                    tone="warning"
                    icon="image-broken-variant"
                    message={t('images.inlineFailed')}
                    actionLabel={t('actions.retry')}
                    onAction={() => loadAttachments(inlineAttachments)}
                />
            )}
            <HtmlView
                html={documentHtml}
                accessibilityLabel={t('body.label')}
                onHeightChange={setHeight}
                onLinkPress={handleLinkPress}
                style={[hasOwnColors && styles.lightCard, { height: Math.min(height ?? INITIAL_HEIGHT, MAX_HEIGHT) }]}
            />
            {isMeasured && historyIndex !== null && (
                <Chip
                    icon={isHistoryShown ? 'chevron-up' : 'dots-horizontal'}
                    label={isHistoryShown ? t('body.hideHistory') : t('body.showHistory')}
                    onPress={() => setIsHistoryShown(!isHistoryShown)}
                    style={styles.historyToggle}
                />
            )}
            {isMeasured && children}
            <LinkSheet {...linkSheetProps} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    container: { gap: spacing.md },
    lightCard: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.lightCard },
    historyToggle: { alignSelf: 'flex-start' },
}));
