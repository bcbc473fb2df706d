import Jimp from 'jimp-compact';

async function encodeJpeg({ path, maxDimension, quality }) {
    const image = await Jimp.read(path);
    if (Math.max(image.getWidth(), image.getHeight()) > maxDimension) {
        image.scaleToFit(maxDimension, maxDimension);
    }
    return new Uint8Array(await image.quality(quality * 100).getBufferAsync(Jimp.MIME_JPEG));
}

export function createImageProcessor() {
    return { encodeJpeg };
}
