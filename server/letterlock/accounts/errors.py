from letterlock.errors import ConflictError, ForbiddenError, ServiceError, UnauthenticatedError


class WrongCredentialsError(ServiceError):
    status = 401
    code = "wrong_credentials"
    message = "Wrong username or password"


class WrongRecoveryCodeError(ServiceError):
    status = 401
    code = "wrong_recovery_code"
    message = "username or recoveryVerifier is wrong."


class WrongPasswordError(ForbiddenError):
    code = "wrong_password"
    message = "authVerifier does not match the account's password."


class TotpRequiredError(ServiceError):
    status = 401
    code = "totp_required"
    message = "The account requires totpCode."


class CredentialsChangedError(ConflictError):
    code = "credentials_changed"
    message = "A concurrent request changed a factor or used the TOTP code."


class AccountDeletionPendingError(ForbiddenError):
    code = "account_deletion_pending"
    message = "The account awaits deletion. Repeat the request with cancelDeletion to keep it."


class SessionSignedOutError(UnauthenticatedError):
    code = "session_signed_out"
    message = "The session was signed out from another device."


class UsernameTakenError(ConflictError):
    code = "username_taken"
    message = "username is in use or reserved."


class StorageFullError(ServiceError):
    status = 402
    code = "storage_full"
    message = "Storage full"


class SubscriptionNeededError(ServiceError):
    status = 402
    code = "subscription_needed"
    message = "Storage full / subscription needed"
