from pydantic import BaseModel, Field


class ProxySettings(BaseModel):
    proxy_timeout_seconds: float = Field(default=10, gt=0)
    rate_limit_proxy: str = "600/minute"
    rate_limit_unsubscribe: str = "60/hour"
