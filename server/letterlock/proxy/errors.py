from letterlock.errors import ServiceError


class UrlNotAllowedError(ServiceError):
    status = 422
    code = "url_not_allowed"
    message = "url must be an http or https URL of a public host on its default port"


class UnsupportedImageError(ServiceError):
    status = 422
    code = "unsupported_image"
    message = "url does not refer to a raster image in a supported format"


class ImageTooLargeError(ServiceError):
    status = 422
    code = "image_too_large"
    message = "The image exceeds the byte or pixel limit"


class RemoteRequestFailedError(ServiceError):
    # Not 502: clients and monitoring treat a 5xx status as a fault of this server.
    status = 424
    code = "remote_request_failed"
    message = "The remote server did not answer with a success status in time"
