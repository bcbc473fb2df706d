from letterlock.errors import ConflictError, ServiceError, UnauthenticatedError


class WrongCredentialsError(ServiceError):
    status = 401
    code = "wrong_credentials"
    message = "Wrong username or password"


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
