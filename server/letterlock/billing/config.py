from pydantic import BaseModel


class BillingSettings(BaseModel):
    pass
