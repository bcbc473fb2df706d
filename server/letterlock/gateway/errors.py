from letterlock.errors import ForbiddenError


class DailyLimitReachedError(ForbiddenError):
    code = "daily_limit_reached"
    message = "The send would exceed the account's limit of external recipients in 24 hours."
