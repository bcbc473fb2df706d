from letterlock.errors import ConflictError


class AliasLimitReachedError(ConflictError):
    code = "alias_limit_reached"
    message = "The account has as many aliases as its plan allows."
