from pydantic import BaseModel


class SecuritySettings(BaseModel):
    rate_limit_recovery: str = "10/minute;50/hour"
    rate_limit_password_check: str = "10/minute;50/hour"
