from pydantic import BaseModel


class AccountSettings(BaseModel):
    rate_limit_signup: str = "10/hour"
    rate_limit_login: str = "10/minute;100/hour"
    rate_limit_username_check: str = "60/minute"
    rate_limit_key_lookup: str = "120/minute"
    rate_limit_socket_handshake: str = "60/minute"
    # Applies separately to each event name.
    rate_limit_socket_event: str = "600/minute"
