from datetime import datetime
from uuid import UUID

from pydantic import Field

from letterlock.billing.models import SubscriptionState
from letterlock.schemas import Schema, Text


class ProductEntity(Schema):
    id: str
    gb: int
    months: int
    discount_percent: int
    price_cents: int
    monthly_price_cents: int


class ProductList(Schema):
    items: list[ProductEntity]
    currency: str
    prepaid_code_url: str | None


class PurchaseRequest(Schema):
    id: UUID = Field(description="Repeating it with the same receipt returns the subscription unchanged.")
    product_id: Text = Field(max_length=64)
    receipt: Text = Field(max_length=1024, repr=False)


class SubscriptionEntity(Schema):
    account_id: UUID
    product_id: str
    gb: int
    months: int
    expires_at: datetime
    state: SubscriptionState
