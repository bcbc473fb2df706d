import re
from typing import Self
from urllib.parse import unquote, urlsplit

from pydantic import BaseModel, Field, FilePath, field_validator, model_validator

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")
RELAY_URL = re.compile(r"[a-z+]+://([^/?#]+@)?([\w.-]+|\[[\da-fA-F:]+\])(:\d{1,5})?/?")


class GatewaySettings(BaseModel):
    # The host name in the MX record. Defaults to mx.<MAIL_DOMAIN>.
    gateway_hostname: str | None = None
    gateway_tls_certificate_path: FilePath | None = None
    gateway_tls_key_path: FilePath | None = None
    # The account that receives mail for postmaster@ and abuse@.
    postmaster_username: str | None = None

    smtp_relay_url: str = Field(pattern=r"^smtp(s|\+plain)?://.", repr=False)
    dkim_key_path: FilePath
    dkim_selector: str = Field(default="letterlock", pattern=r"^[a-z0-9-]+$")
    relay_first_retry_seconds: float = Field(default=60, gt=0)
    # How long a worker may spend on one attempt before another worker repeats it.
    relay_lease_seconds: float = Field(default=900, gt=0)
    trial_daily_recipient_limit: int = 30
    paid_daily_recipient_limit: int = 500

    @field_validator("smtp_relay_url")
    @classmethod
    def require_tls_for_remote_relay(cls, url: str) -> str:
        if url.startswith("smtp+plain:") and urlsplit(url).hostname not in LOOPBACK_HOSTS:
            raise ValueError("smtp+plain:// is allowed only for a relay on the loopback interface")
        return url

    @field_validator("smtp_relay_url")
    @classmethod
    def require_usable_relay_url(cls, url: str) -> str:
        if not RELAY_URL.fullmatch(url):
            raise ValueError("must be scheme://[user:password@]host[:port], with / ? # in the credentials percent-encoded")
        if not unquote(url).isascii():
            raise ValueError("must be ASCII, because smtplib cannot send other credentials")
        return url

    @model_validator(mode="after")
    def require_certificate_for_tls_key(self) -> Self:
        if self.gateway_tls_key_path and not self.gateway_tls_certificate_path:
            raise ValueError("GATEWAY_TLS_KEY_PATH requires GATEWAY_TLS_CERTIFICATE_PATH")
        return self
