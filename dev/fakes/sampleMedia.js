import Jimp from 'jimp-compact';

const SAMPLE_RATE = 8000;
// Sky, sun, far ridge and near ridge, as RGBA.
const PALETTES = [
    [0xe8a27aff, 0xf9e0cfff, 0x8a6a86ff, 0x5a4a6bff],
    [0x8cbde0ff, 0xf4f8fbff, 0x5d8f8aff, 0x345e58ff],
    [0x28345eff, 0xe9e6d2ff, 0x3f4c7cff, 0x161d38ff],
    [0xf2cf8dff, 0xfff6dfff, 0xc98a54ff, 0x8d5432ff],
];

/** Draws a mountain landscape and returns its JPEG bytes. Each `variantIndex` gives a different picture. */
export async function drawSamplePhoto({ width = 640, height = 480, variantIndex = 0 } = {}) {
    const [skyColor, sunColor, farColor, nearColor] = PALETTES[variantIndex % PALETTES.length];
    const getRidgeY = (x, baseY, peakCount) =>
        height * (baseY + 0.36 * Math.abs((((x / width) * peakCount + variantIndex * 0.37) % 1) - 0.5));

    function getColor(x, y) {
        if (y > getRidgeY(x, 0.62, 1.7)) {
            return nearColor;
        }
        if (y > getRidgeY(x, 0.45, 2.6)) {
            return farColor;
        }
        return Math.hypot(x - width * 0.72, y - height * 0.24) < Math.min(width, height) * 0.1 ? sunColor : skyColor;
    }

    const image = new Jimp(width, height);
    image.scan(0, 0, width, height, (x, y, offset) => image.bitmap.data.writeUInt32BE(getColor(x, y), offset));
    return new Uint8Array(await image.quality(85).getBufferAsync(Jimp.MIME_JPEG));
}

/** Returns a 440 Hz tone as an 8-bit mono WAV file. */
export function createSampleAudio(durationMs) {
    const sampleCount = Math.round((SAMPLE_RATE * durationMs) / 1000);
    const header = Buffer.from('RIFF....WAVEfmt ....................data....');
    header.writeUInt32LE(36 + sampleCount, 4);
    header.writeUInt32LE(16, 16); // format chunk size
    header.writeUInt16LE(1, 20); // PCM
    header.writeUInt16LE(1, 22); // channel count
    header.writeUInt32LE(SAMPLE_RATE, 24);
    header.writeUInt32LE(SAMPLE_RATE, 28); // bytes per second
    header.writeUInt16LE(1, 32); // bytes per frame
    header.writeUInt16LE(8, 34); // bits per sample
    header.writeUInt32LE(sampleCount, 40);
    const getSample = (_, index) => 128 + 24 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE);
    return new Uint8Array(Buffer.concat([header, Uint8Array.from({ length: sampleCount }, getSample)]));
}
