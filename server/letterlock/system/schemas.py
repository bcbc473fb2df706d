from typing import Literal

from letterlock.schemas import Schema


class ServerConfig(Schema):
    mail_domain: str
    public_url: str


class HealthStatus(Schema):
    status: Literal["ok"]
