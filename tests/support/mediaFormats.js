export const LOCATION = Buffer.from('+46.5586+007.8353/');

/** Builds an MP4 box. */
export function buildBox(type, ...contents) {
    const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), ...contents]);
    box.writeUInt32BE(box.length);
    return box;
}

/** Builds a JPEG segment. */
export function buildSegment(marker, ...contents) {
    const segment = Buffer.concat([Buffer.alloc(4), ...contents]);
    segment.writeUInt16BE(marker);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
}

export function buildExifSegment(...contents) {
    return buildSegment(0xffe1, Buffer.from('Exif\0\0'), ...contents);
}

/** Returns `jpeg` with `segment` after its SOI marker. */
export function insertSegment(jpeg, segment) {
    return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
