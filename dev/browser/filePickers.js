function selectFiles(attributes) {
    const describeFile = file => ({
        uri: URL.createObjectURL(file),
        fileName: file.name,
        contentType: file.type,
        sizeBytes: file.size,
    });

    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
        input.addEventListener('change', () => resolve([...input.files].map(describeFile)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export function createFilePickers(fileSystem) {
    async function saveFile({ path }) {
        // The download reads this object URL after `click` returns, so the URL is never revoked.
        const href = URL.createObjectURL(await fileSystem.readBlob(path));
        Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
        return true;
    }

    return {
        pickDocuments: ({ limit }) => selectFiles({ multiple: limit !== 1 }),
        pickPhotos: ({ limit }) => selectFiles({ multiple: limit !== 1, accept: 'image/*' }),
        pickVideos: ({ limit }) => selectFiles({ multiple: limit !== 1, accept: 'video/*' }),
        takePhoto: () => selectFiles({ accept: 'image/*', capture: 'environment' }),
        saveFile,
    };
}
