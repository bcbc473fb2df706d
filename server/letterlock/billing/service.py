"""Turns verified receipts into paid time."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from letterlock.accounts.changes import build_account_change
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account, Plan
from letterlock.billing.errors import ReceiptProductMismatchError, ReceiptUsedError
from letterlock.billing.models import Redemption, Subscription
from letterlock.billing.products import PRODUCTS, Product
from letterlock.billing.schemas import ProductEntity, ProductList, PurchaseRequest, SubscriptionEntity
from letterlock.clock import get_current_time
from letterlock.context import get_services, get_settings
from letterlock.database import db, transaction
from letterlock.sync.change_log import Change, record_changes
from letterlock.units import GIB

SUBSCRIPTION_ENTITY_TYPE = "subscription"


def list_products() -> ProductList:
    return ProductList(
        items=[ProductEntity.model_validate(product) for product in PRODUCTS],
        currency=get_settings().currency,
        prepaid_code_url=get_settings().prepaid_code_url,
    )


def redeem_purchase(account_id: UUID, purchase: PurchaseRequest) -> SubscriptionEntity:
    receipt = get_services().receipt_verifier.verify_receipt(purchase.receipt)
    product = receipt.product
    with transaction():
        account = lock_account(account_id)
        if not _claim_receipt(account_id, purchase.id, receipt.receipt_hash):
            return SubscriptionEntity.model_validate(db.session.get_one(Subscription, account_id))
        if product.id != purchase.product_id:
            raise ReceiptProductMismatchError(details={"productId": product.id, "gb": product.gb, "months": product.months})
        subscription = SubscriptionEntity.model_validate(_grant_product(account, product))
        record_changes(
            [build_account_change(account), Change(account_id, SUBSCRIPTION_ENTITY_TYPE, account_id, subscription)]
        )
    return subscription


def load_subscription_entities(account_id: UUID, _entity_ids: list[UUID]) -> dict[UUID, SubscriptionEntity]:
    subscription = db.session.get(Subscription, account_id)
    return {account_id: SubscriptionEntity.model_validate(subscription)} if subscription else {}


def _claim_receipt(account_id: UUID, purchase_id: UUID, receipt_hash: bytes) -> bool:
    """Return True for the first use of the receipt, and False for a repeat of the request that used it."""
    claimed_hash = db.session.scalar(
        insert(Redemption)
        .values(receipt_hash=receipt_hash, purchase_id=purchase_id, account_id=account_id)
        .on_conflict_do_nothing()
        .returning(Redemption.receipt_hash)
    )
    if claimed_hash:
        return True
    redemption = db.session.get_one(Redemption, receipt_hash)
    if (redemption.account_id, redemption.purchase_id) != (account_id, purchase_id):
        raise ReceiptUsedError
    return False


def _grant_product(account: Account, product: Product) -> Subscription:
    expires_at = _compute_expiry(account, product)
    account.plan = Plan.PAID
    account.plan_expires_at = expires_at
    account.quota_bytes = product.gb * GIB
    return db.session.merge(
        Subscription(
            account_id=account.id, product_id=product.id, gb=product.gb, months=product.months, expires_at=expires_at
        )
    )


def _compute_expiry(account: Account, product: Product) -> datetime:
    """Remaining paid time keeps its value: 20 days of 1 GB become 4 days of 5 GB."""
    now = get_current_time()
    remaining_time = max((account.plan_expires_at or now) - now, timedelta())
    converted_time = remaining_time * (account.quota_bytes / (product.gb * GIB))
    # PostgreSQL adds calendar months, which `timedelta` cannot express.
    expires_at: datetime = db.session.scalars(
        select(literal(now + converted_time) + func.make_interval(0, product.months))
    ).one()
    return expires_at
