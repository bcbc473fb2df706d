/** An error that the user can be told about. `code` selects the text; `message` is for developers. */
export class AppError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.name = 'AppError';
        this.code = code;
        this.details = details;
    }
}

/** A failed request. `status` is the HTTP status, or null if no response arrived. */
export class ApiError extends AppError {
    constructor({ code, message, details, status = null }) {
        super(code, message, details ?? {});
        this.name = 'ApiError';
        this.status = status;
    }
}

/** Wraps the failure of a write to the device's storage, whose usual cause is a full disk. */
export function createDeviceStorageError(cause) {
    return new AppError('device_storage_failed', cause.message);
}

export function isDeviceStorageError(error) {
    return error.code === 'device_storage_failed';
}

/** Returns whether the server no longer accepts the session's token. */
export function isSessionRejection(error) {
    return error.code === 'unauthenticated' || error.code === 'session_signed_out';
}

/** Returns whether another device changed or deleted the entity that a revision was based on. `error` may be absent. */
export function isRevisionConflict(error) {
    return error?.code === 'revision_conflict' || error?.code === 'entity_deleted';
}

/** Returns whether the same request can succeed later, if necessary after another sign-in. */
export function isTransientError(error) {
    if (!(error instanceof ApiError)) {
        return false;
    }
    const isServerFault = error.status === null || error.status >= 500 || error.code === 'unexpected_response';
    return isServerFault || error.code === 'rate_limited' || isSessionRejection(error);
}

/** Reduces `error` to the JSON fields that the store and the outbox keep. */
export function serializeError(error) {
    const isAppError = error instanceof AppError;
    return {
        code: isAppError ? error.code : 'unexpected',
        message: error.message,
        details: isAppError ? error.details : {},
    };
}
