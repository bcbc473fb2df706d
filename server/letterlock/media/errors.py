from letterlock.errors import ForbiddenError, NotFoundError, ServiceError


class MediaNotFoundError(NotFoundError):
    code = "media_not_found"
    message = "storageKey names no object that the account can read."


class MediaExpiredError(ServiceError):
    status = 410
    code = "media_expired"
    message = "Media expired"


class UploadLimitReachedError(ForbiddenError):
    code = "upload_limit_reached"
    message = "The account's uploads of the last 24 hours exceed limitBytes."
