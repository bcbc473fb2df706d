from functools import partial

from hypothesis import given, strategies
from sqlalchemy import select

from letterlock.billing.models import PrepaidCode
from letterlock.billing.prepaid_codes import CODE_SIZE_BYTES, format_code, hash_code
from letterlock.database import db
from letterlock.services import create_services
from tests.factories import AccountFactory
from tests.support.concurrency import run_concurrently
from tests.support.payloads import create_id

FAKE_PURCHASE = {"id": create_id(), "productId": "1gb-1m", "receipt": "fake:1gb-1m:1"}


def test_command_issues_redeemable_codes(app, api):
    codes = app.test_cli_runner().invoke(args=["issue-codes", "5gb-6m", "--count", "2"]).output.split()

    responses = [
        api.post("/billing/purchases", json={"id": create_id(), "productId": "5gb-6m", "receipt": code}) for code in codes
    ]

    assert [response.status_code for response in responses] == [200, 200]


def test_only_the_hash_of_a_code_is_stored(build_purchase):
    code = build_purchase("1gb-1m")["receipt"]

    assert db.session.scalars(select(PrepaidCode.code_hash)).all() == [hash_code(code)]


@given(
    strategies.binary(min_size=CODE_SIZE_BYTES, max_size=CODE_SIZE_BYTES), strategies.sampled_from(["", " ", "\n", " - "])
)
def test_hash_ignores_case_separators_and_lookalike_digits(code_bytes, separator):
    code = format_code(code_bytes)

    entered_code = code.lower().replace("-", separator).replace("o", "0")

    assert hash_code(entered_code) == hash_code(code)


def test_unknown_code_is_refused(api, build_purchase):
    response = api.post("/billing/purchases", json=build_purchase("1gb-1m") | {"receipt": "AAAA-BBBB"})

    assert response.json["code"] == "receipt_invalid"


def test_code_is_refused_in_a_second_purchase(api, build_purchase):
    purchase = build_purchase("1gb-1m")
    api.post("/billing/purchases", json=purchase)

    response = api.post("/billing/purchases", json=purchase | {"id": create_id()})

    assert response.json["code"] == "receipt_used"


def test_concurrent_accounts_redeem_a_code_once(sign_in, build_purchase):
    purchase = build_purchase("1gb-1m")
    clients = [sign_in(account) for account in AccountFactory.create_batch(3)]

    responses = run_concurrently([partial(client.post, "/billing/purchases", json=purchase) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_code_for_another_product_names_that_product(api, build_purchase):
    response = api.post("/billing/purchases", json=build_purchase("1gb-1m") | {"productId": "20gb-12m"})

    assert response.json["code"] == "receipt_product_mismatch"
    assert response.json["details"] == {"productId": "1gb-1m", "gb": 1, "months": 1}


def test_product_mismatch_leaves_the_code_unused(api, build_purchase):
    purchase = build_purchase("1gb-1m")
    api.post("/billing/purchases", json=purchase | {"id": create_id(), "productId": "20gb-12m"})

    assert api.post("/billing/purchases", json=purchase).status_code == 200


def test_development_accepts_a_fake_receipt(api):
    assert api.post("/billing/purchases", json=FAKE_PURCHASE).status_code == 200


def test_production_refuses_a_fake_receipt(api, settings, override_services):
    override_services(receipt_verifier=create_services(settings).receipt_verifier)

    assert api.post("/billing/purchases", json=FAKE_PURCHASE).json["code"] == "receipt_invalid"


def test_purchases_are_rate_limited(api, override_settings):
    override_settings(rate_limit_purchase="1/hour")
    api.post("/billing/purchases", json=FAKE_PURCHASE)

    assert api.post("/billing/purchases", json=FAKE_PURCHASE).status_code == 429
