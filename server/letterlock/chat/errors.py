from letterlock.errors import ConflictError, ForbiddenError, NotFoundError, ServiceError


class UnknownAddressError(NotFoundError):
    code = "unknown_address"
    message = "address is not the main address of an account."


class MessagesNotAcceptedError(ForbiddenError):
    code = "messages_not_accepted"
    message = "This user does not accept messages from you"


class NotAMemberError(ForbiddenError):
    code = "not_a_member"
    message = "The account has left the conversation or was removed from it."


class AdminRequiredError(ForbiddenError):
    code = "admin_required"
    message = "The operation requires the admin role."


class StaleGroupError(ConflictError):
    code = "stale_group"
    message = "The request is based on an outdated profileVersion or member list."


class GroupFullError(ConflictError):
    code = "group_full"
    message = "The group has the maximum number of members."


class GroupClosedError(ForbiddenError):
    code = "group_closed"
    message = "The group's joinPolicy admits only members that an admin adds."


class RemovedFromGroupError(ForbiddenError):
    code = "removed_from_group"
    message = "A removed member cannot rejoin with an invite."


class InviteRevokedError(ServiceError):
    status = 410
    code = "invite_revoked"
    message = "The invite is revoked."


class AlreadyViewedError(ServiceError):
    status = 410
    code = "already_viewed"
    message = "The account's payload of the view-once message no longer exists."
