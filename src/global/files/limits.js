export const MAX_FILE_BYTES = 100 * 2 ** 20;
export const MAX_CACHE_BYTES = 500 * 2 ** 20;
export const MAX_DATA_URI_BYTES = 10 * 2 ** 20;
