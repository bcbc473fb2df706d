from pydantic import BaseModel


class MailSettings(BaseModel):
    rate_limit_send_mail: str = "60/minute"
