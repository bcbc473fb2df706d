from datetime import UTC, datetime, timedelta

import pytest

from letterlock.units import GIB
from tests.factories import AccountFactory, get_address
from tests.support.payloads import build_mail


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2031, 4, 1, tzinfo=UTC), tick=False)


@pytest.fixture
def buy_product(api, build_purchase):
    return lambda product_id: api.post("/billing/purchases", json=build_purchase(product_id)).json


def test_purchase_sets_plan_quota_and_expiry(api, buy_product):
    buy_product("5gb-6m")

    account = api.get("/account").json
    assert (account["plan"], account["quotaBytes"], account["planExpiresAt"]) == ("paid", 5 * GIB, "2031-10-01T00:00:00Z")


def test_subscription_is_synced(api, account, buy_product):
    subscription = buy_product("5gb-6m")

    assert api.fetch_entities("subscription") == {str(account.id): subscription}


def test_repeated_request_adds_no_time(api, build_purchase):
    purchase = build_purchase("1gb-1m")
    first_response = api.post("/billing/purchases", json=purchase)

    assert api.post("/billing/purchases", json=purchase).json == first_response.json


def test_same_size_extends_the_expiry(buy_product):
    buy_product("1gb-1m")

    assert buy_product("1gb-12m")["expiresAt"] == "2032-05-01T00:00:00Z"


def test_upgrade_converts_30_days_of_1_gb_to_6_days_of_5_gb(buy_product):
    buy_product("1gb-1m")

    assert buy_product("5gb-1m")["expiresAt"] == "2031-05-07T00:00:00Z"


def test_downgrade_converts_30_days_of_20_gb_to_120_days_of_5_gb(buy_product):
    buy_product("20gb-1m")

    assert buy_product("5gb-1m")["expiresAt"] == "2031-08-30T00:00:00Z"


def test_downgrade_below_the_used_size_deletes_nothing(sign_in, build_purchase):
    account = AccountFactory(is_paid=True, quota_bytes=5 * GIB, used_bytes=2 * GIB)

    sign_in(account).post("/billing/purchases", json=build_purchase("1gb-1m"))

    assert (account.quota_bytes, account.used_bytes) == (GIB, 2 * GIB)


def test_renewal_after_expiry_starts_now(buy_product, time_machine):
    buy_product("1gb-1m")
    time_machine.move_to(datetime(2031, 9, 1, tzinfo=UTC))

    assert buy_product("1gb-1m")["expiresAt"] == "2031-10-01T00:00:00Z"


@pytest.mark.parametrize(
    ("elapsed_days", "state", "plan"), [(29, "active", "paid"), (36, "grace", "paid"), (37, "expired", "expired")]
)
def test_state_follows_the_clock(api, account, buy_product, time_machine, elapsed_days, state, plan):
    buy_product("1gb-1m")

    time_machine.shift(timedelta(days=elapsed_days))

    assert api.fetch_entities("subscription")[str(account.id)]["state"] == state
    assert api.get("/account").json["plan"] == plan


def test_expired_trial_sends_again_after_a_purchase(sign_in, build_purchase):
    account = AccountFactory(is_expired=True)
    api = sign_in(account)

    api.post("/billing/purchases", json=build_purchase("1gb-1m"))

    assert api.post("/mail/send", json=build_mail(account, [get_address(account)])).status_code == 200
