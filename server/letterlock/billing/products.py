"""The product catalogue. It is the only place that computes a price."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

MONTHLY_CENTS_PER_GB = 299
SIZES_GB = (1, 5, 20)
DISCOUNT_PERCENT_BY_MONTHS = {1: 0, 6: 15, 12: 30}


@dataclass(frozen=True)
class Product:
    id: str
    gb: int
    months: int
    discount_percent: int
    price_cents: int
    # For display. `price_cents` is not computed from this rounded value.
    monthly_price_cents: int


def _round_cents(cents: Decimal) -> int:
    return int(cents.to_integral_value(ROUND_HALF_UP))


def _build_product(gb: int, months: int) -> Product:
    discount_percent = DISCOUNT_PERCENT_BY_MONTHS[months]
    monthly_cents = Decimal(MONTHLY_CENTS_PER_GB * gb * (100 - discount_percent)) / 100
    return Product(
        id=f"{gb}gb-{months}m",
        gb=gb,
        months=months,
        discount_percent=discount_percent,
        price_cents=_round_cents(monthly_cents * months),
        monthly_price_cents=_round_cents(monthly_cents),
    )


PRODUCTS = [_build_product(gb, months) for gb in SIZES_GB for months in DISCOUNT_PERCENT_BY_MONTHS]
PRODUCTS_BY_ID = {product.id: product for product in PRODUCTS}
