import { getAlbumRows } from '../albumLayout';

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('a grid of %d photos shows each once, in order', photoCount => {
    const photos = Array(photoCount).fill({ width: 4, height: 3 });

    expect(getAlbumRows(photos).flatMap(row => row.photoIndexes)).toEqual([...photos.keys()]);
});

test.each([
    ['keeps its proportions', { width: 300, height: 200 }, 1.5],
    ['is cropped when very tall', { width: 1, height: 5000 }, 0.75],
    ['is square without dimensions', {}, 1],
])('a single photo %s', (description, photo, expectedRatio) => {
    expect(getAlbumRows([photo])[0].aspectRatio).toBe(expectedRatio);
});
