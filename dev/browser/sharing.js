/** A desktop browser has no share sheet, so files are downloaded and text is copied. */
export function createSharing(filePickers) {
    return {
        openFile: filePickers.saveFile,
        shareFile: filePickers.saveFile,
        shareText: text => navigator.clipboard.writeText(text),
    };
}
