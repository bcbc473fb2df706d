const FILE_SCHEME = 'file://';

/** Percent-encodes each segment of `path`, so that `#`, `?` and `%` in a file name stay part of the path. */
export function convertPathToUri(path) {
    return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri) {
    return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
