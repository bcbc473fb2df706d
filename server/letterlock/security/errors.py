from letterlock.errors import ConflictError, ServiceError


class WrongTotpCodeError(ServiceError):
    status = 401
    code = "wrong_totp_code"
    message = "totpCode is wrong, expired or already used."


class TotpLockedError(ServiceError):
    status = 423
    code = "totp_locked"
    message = "Too many TOTP failures. Retry after details.retryAfterSeconds."


class TotpAlreadyEnabledError(ConflictError):
    code = "totp_already_enabled"
    message = "TOTP is already enabled."


class TotpSetupMissingError(ConflictError):
    code = "totp_setup_missing"
    message = "The account has no TOTP secret."


class ResetTokenInvalidError(ServiceError):
    status = 401
    code = "reset_token_invalid"
    message = "resetToken is malformed, expired or already used."
