// The number of tiles in each row, indexed by the photo count minus one.
const ROW_LENGTHS = [[1], [2], [1, 2], [2, 2], [2, 3], [3, 3], [2, 2, 3], [2, 3, 3], [3, 3, 3], [1, 3, 3, 3]];
const TILE_ASPECT_RATIOS = { 1: 1.8, 2: 1.2, 3: 1 };
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 2;

function getPhotoAspectRatio({ width, height }) {
    return Math.min(Math.max(width / height || 1, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

/** Arranges 1 to 10 `photos` in full rows of `{aspectRatio, photoIndexes}`. A single photo keeps its proportions. */
export function getAlbumRows(photos) {
    const remainingIndexes = [...photos.keys()];
    return ROW_LENGTHS[photos.length - 1].map(tileCount => ({
        aspectRatio: photos.length === 1 ? getPhotoAspectRatio(photos[0]) : tileCount * TILE_ASPECT_RATIOS[tileCount],
        photoIndexes: remainingIndexes.splice(0, tileCount),
    }));
}
