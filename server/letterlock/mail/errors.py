from letterlock.errors import ForbiddenError, PayloadTooLargeError, ServiceError


class SenderNotAllowedError(ForbiddenError):
    code = "sender_not_allowed"
    message = "fromAddr is neither the account's address nor one of its active aliases."


class AttachmentsTooLargeError(PayloadTooLargeError):
    code = "attachments_too_large"
    message = "The attachments exceed 25 MB in total."


class NoRecipientAcceptedError(ServiceError):
    status = 422
    code = "no_recipient_accepted"
    message = "Every recipient was refused, so nothing was stored."
