export function createImageProcessor(fileSystem) {
    async function encodeJpeg({ path, maxDimension, quality }) {
        const bitmap = await createImageBitmap(await fileSystem.readBlob(path));
        const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
        const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
        canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
        return new Uint8Array(await blob.arrayBuffer());
    }

    return { encodeJpeg };
}
