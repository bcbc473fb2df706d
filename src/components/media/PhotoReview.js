import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import ComposerField from '~/components/chat/ComposerField';
import { composerStyles } from '~/components/chat/composerStyles';
import IconButton from '~/components/IconButton';
import MediaOverlay, { useOverlayPadding } from '~/components/MediaOverlay';
import Spinner from '~/components/Spinner';
import { MAX_ALBUM_PHOTO_COUNT } from '~/global/media/attachments';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';

import DecryptedImage from './DecryptedImage';
import ReviewStrip from './ReviewStrip';

/** Shows the `album` draft before it is sent. `onSend` receives `{text, viewOnce}`. */
export default function PhotoReview({ album, initialCaption, onRemove, onSend, onDiscard, ...stripProps }) {
    const { t } = useTranslation('media');
    const padding = useOverlayPadding();
    const confirm = useConfirm();
    const [selectedIndex, setSelectedIndex] = useState(0);
    const [viewOnce, setViewOnce] = useState(false);
    const sending = useAsyncAction(text => onSend({ text, viewOnce }), { area: 'media', showsSnackbar: true });
    const { photos, pendingCount } = album;
    const count = photos.length + pendingCount;
    const selectedPhoto = photos[Math.min(selectedIndex, photos.length - 1)];

    async function confirmDiscard() {
        const texts = { title: t('review.discardTitle', { count }), message: t('review.discardMessage') };
        if (await confirm({ ...texts, confirmLabel: t('actions.discard') })) {
            await onDiscard();
        }
    }

    const removeButton = count > 1 && selectedPhoto && (
        <IconButton
            icon="trash-can-outline"
            color="onMedia"
            label={t('review.remove')}
            disabled={sending.isBusy}
            onPress={() => onRemove(selectedPhoto)}
        />
    );
    const viewOnceButton = count === 1 && (
        <IconButton
            role="switch"
            aria-checked={viewOnce}
            icon={viewOnce ? 'numeric-1-circle' : 'numeric-1-circle-outline'}
            size={28}
            color={viewOnce ? 'primary' : 'onSurfaceVariant'}
            label={t('review.viewOnce')}
            onPress={() => setViewOnce(!viewOnce)}
        />
    );

    return (
        <MediaOverlay
            title={viewOnce ? t('viewOnce.sent') : t('review.title', { count })}
            subtitle={viewOnce && t('review.viewOnceOn')}
            actions={removeButton}
            onClose={confirmDiscard}
        >
            <View style={[styles.fill, padding]}>
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <View style={styles.fill}>
                        {selectedPhoto ? (
                            <DecryptedImage thumbnail={selectedPhoto.thumbnail} photo={selectedPhoto} contentFit="contain" />
                        ) : (
                            <Spinner color="onMedia" size="large" style={styles.fill} />
                        )}
                    </View>
                    <ReviewStrip
                        {...stripProps}
                        album={album}
                        selectedPhoto={selectedPhoto}
                        canAdd={count < MAX_ALBUM_PHOTO_COUNT && !viewOnce}
                        onSelect={setSelectedIndex}
                    />
                    <CaptionRow
                        initialCaption={initialCaption}
                        label={t('review.send', { count })}
                        isBusy={sending.isBusy || pendingCount > 0}
                        onSend={sending.run}
                    >
                        {viewOnceButton}
                    </CaptionRow>
                </KeyboardAvoidingView>
            </View>
        </MediaOverlay>
    );
}

// The text lives inside the portal, because a value that crosses it arrives one render late and moves the cursor.
function CaptionRow({ initialCaption, onSend, children, ...sendButtonProps }) {
    const { t } = useTranslation('media');
    const [caption, setCaption] = useState(initialCaption);

    return (
        <View style={composerStyles.inputRow}>
            <ComposerField
                aria-label={t('review.caption')}
                placeholder={t('review.caption')}
                value={caption}
                onChangeText={setCaption}
            >
                {children}
            </ComposerField>
            <IconButton {...sendButtonProps} icon="send" variant="filled" size={22} onPress={() => onSend(caption)} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
