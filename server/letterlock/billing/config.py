from pydantic import BaseModel, Field


class BillingSettings(BaseModel):
    # An ISO 4217 code of a currency with two decimal places.
    currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    # The page where users buy prepaid codes. Without it the app tells them to ask the operator.
    prepaid_code_url: str | None = Field(default=None, pattern=r"^https://")
    rate_limit_purchase: str = "20/hour"
