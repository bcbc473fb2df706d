from pydantic import BaseModel


class AliasSettings(BaseModel):
    rate_limit_create_alias: str = "100/day"
