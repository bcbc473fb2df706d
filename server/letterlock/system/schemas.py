from typing import Literal

from letterlock.schemas import Schema


class ServerConfig(Schema):
    mail_domain: str
    public_url: str
    privacy_policy_url: str | None


class HealthStatus(Schema):
    status: Literal["ok"]
