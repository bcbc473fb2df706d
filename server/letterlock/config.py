"""Settings, read once from the environment. Each feature package contributes its fields as a mixin."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from letterlock.accounts.config import AccountSettings
from letterlock.aliases.config import AliasSettings
from letterlock.billing.config import BillingSettings
from letterlock.chat.config import ChatSettings
from letterlock.gateway.config import GatewaySettings
from letterlock.mail.config import MailSettings
from letterlock.media.config import MediaSettings
from letterlock.proxy.config import ProxySettings
from letterlock.security.config import SecuritySettings
from letterlock.vault.config import VaultSettings

# Without timeouts, an unresponsive Redis would block requests indefinitely.
REDIS_CLIENT_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": 5}


class Settings(
    BaseSettings,
    AccountSettings,
    AliasSettings,
    BillingSettings,
    ChatSettings,
    GatewaySettings,
    MailSettings,
    MediaSettings,
    ProxySettings,
    SecuritySettings,
    VaultSettings,
):
    """A field without a default is required, so a process refuses to start without it."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    mail_domain: str = Field(pattern=r"^[a-z0-9.-]+$")
    public_url: str = Field(pattern=r"^https?://.*[^/]$")
    privacy_policy_url: str | None = Field(default=None, pattern=r"^https://")

    database_url: str = Field(pattern=r"^postgres", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_namespace: str = Field(default="letterlock", pattern=r"^[\w.-]+$")
    storage_url: str = Field(pattern=r"^(file:///|s3://)")

    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: str = "INFO"
