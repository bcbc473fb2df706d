import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import IconButton from '~/components/IconButton';
import Spinner from '~/components/Spinner';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, spacing } from '~/global/theme';

import DecryptedImage from './DecryptedImage';

/** The scrolling thumbnails of the photos under review, beside the buttons that add more if `canAdd`. */
export default function ReviewStrip({ album, selectedPhoto, canAdd, onSelect, onOpenLibrary, onOpenCamera }) {
    const { t } = useTranslation('media');
    const styles = useStyles();

    return (
        <View style={styles.strip}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.thumbnails}
                contentContainerStyle={styles.tiles}
            >
                {album.photos.map((photo, index) => (
                    <Touchable
                        key={photo.storageKey}
                        label={t('review.select', { position: index + 1 })}
                        aria-selected={photo === selectedPhoto}
                        onPress={() => onSelect(index)}
                        style={styles.tile}
                    >
                        <DecryptedImage thumbnail={photo.thumbnail} contentFit="cover" />
                        {photo === selectedPhoto && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
                    </Touchable>
                ))}
                {Array.from({ length: album.pendingCount }, (_, index) => (
                    <View key={index} style={[styles.tile, styles.emptyTile]}>
                        <Spinner color="onMedia" />
                    </View>
                ))}
            </ScrollView>
            {canAdd && (
                <>
                    <IconButton
                        icon="image-plus-outline"
                        color="onMedia"
                        label={t('review.addPhotos')}
                        onPress={onOpenLibrary}
                        style={[styles.tile, styles.emptyTile]}
                    />
                    <IconButton
                        icon="camera-plus-outline"
                        color="onMedia"
                        label={t('review.addFromCamera')}
                        onPress={onOpenCamera}
                        style={[styles.tile, styles.emptyTile]}
                    />
                </>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    strip: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingRight: spacing.md,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
    },
    thumbnails: { flexGrow: 0, flexShrink: 1 },
    tiles: { gap: spacing.sm, paddingLeft: spacing.md },
    tile: { justifyContent: 'center', width: 56, height: 56, borderRadius: radii.tile, overflow: 'hidden' },
    emptyTile: { borderWidth: 1, borderColor: colors.outline },
    selection: { borderWidth: 3, borderColor: colors.onMedia, borderRadius: radii.tile },
}));
