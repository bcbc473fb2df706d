"""Plan state and quota checks. Expiry is computed from the clock, so it never waits for a background job."""

from datetime import timedelta
from typing import Any, TypeAlias

from sqlalchemy import Row

from letterlock.accounts.errors import StorageFullError, SubscriptionNeededError
from letterlock.accounts.models import Account, Plan
from letterlock.clock import get_current_time
from letterlock.units import GIB

TRIAL_DURATION = timedelta(days=3)
TRIAL_QUOTA_BYTES = GIB
GRACE_PERIOD = timedelta(days=7)

PLAN_COLUMNS = (Account.plan, Account.trial_ends_at, Account.plan_expires_at, Account.quota_bytes, Account.used_bytes)

# An account, or a row that includes `PLAN_COLUMNS`.
PlanHolder: TypeAlias = "Account | Row[*tuple[Any, ...]]"


def get_plan(account: PlanHolder) -> Plan:
    now = get_current_time()
    if account.plan is Plan.TRIAL and now < account.trial_ends_at:
        return Plan.TRIAL
    if account.plan is Plan.PAID and account.plan_expires_at and now < account.plan_expires_at + GRACE_PERIOD:
        return Plan.PAID
    return Plan.EXPIRED


def has_capacity(account: PlanHolder) -> bool:
    return get_plan(account) is not Plan.EXPIRED and account.used_bytes < account.quota_bytes


def require_active_plan(account: PlanHolder) -> None:
    if get_plan(account) is Plan.EXPIRED:
        raise SubscriptionNeededError


def require_capacity(account: PlanHolder) -> None:
    require_active_plan(account)
    if not has_capacity(account):
        raise StorageFullError
