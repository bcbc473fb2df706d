from collections import Counter
from functools import partial
from unittest.mock import Mock

import pytest
import redis

from letterlock.rate_limits import limiter
from letterlock.security import totp
from tests.security.payloads import WRONG_VERIFIER, build_recovery, build_totp_login
from tests.support.concurrency import run_concurrently

EXPIRED_STEP_OFFSET = -4


@pytest.fixture
def fail_totp(client, account, authenticator):
    """`fail_totp(count)` sends `count` expired codes and returns the responses."""

    def send_expired_codes(count, **options):
        login = build_totp_login(account, authenticator, EXPIRED_STEP_OFFSET, **options)
        return [client.post("/auth/totp", json=login) for _ in range(count)]

    return send_expired_codes


def test_fifth_failure_locks(fail_totp):
    assert [response.status_code for response in fail_totp(5)] == [401, 401, 401, 401, 423]


def test_lockout_lasts_fifteen_minutes(fail_totp):
    response = fail_totp(5)[-1]

    assert response.json["details"]["retryAfterSeconds"] == pytest.approx(900, abs=5)


def test_correct_code_is_refused_during_the_lockout(client, account, authenticator, fail_totp):
    fail_totp(5)

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert response.json["code"] == "totp_locked"


def test_lockout_covers_recovery(client, account, authenticator, fail_totp):
    fail_totp(5)

    response = client.post("/auth/recover", json=build_recovery(account.username, totpCode=authenticator.now()))

    assert response.json["code"] == "totp_locked"


def test_lockout_ends_when_its_keys_expire(client, settings, account, authenticator, fail_totp):
    fail_totp(5)
    with redis.Redis.from_url(settings.redis_url) as redis_client:
        keys = redis_client.keys(f"{settings.redis_namespace}:limits*")
        redis_client.delete(*[key for key in keys if 0 < redis_client.ttl(key) <= 900])

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert response.status_code == 200


def test_success_resets_the_failure_count(client, account, authenticator, fail_totp):
    fail_totp(4)
    client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert [response.status_code for response in fail_totp(4)] == [401] * 4


def test_failures_with_a_wrong_password_do_not_count(client, account, authenticator, fail_totp):
    fail_totp(6, auth_verifier=WRONG_VERIFIER)

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert response.status_code == 200


def test_parallel_requests_test_only_five_codes(app, account, authenticator, monkeypatch):
    match_totp_step = Mock(wraps=totp.match_totp_step)
    monkeypatch.setattr(totp, "match_totp_step", match_totp_step)
    login = build_totp_login(account, authenticator, EXPIRED_STEP_OFFSET)

    responses = run_concurrently([partial(app.test_client().post, "/auth/totp", json=login) for _ in range(10)])

    assert len(match_totp_step.call_args_list) == 5
    assert Counter(response.status_code for response in responses) == {401: 4, 423: 6}


def test_correct_code_is_refused_when_the_counter_is_unreachable(client, account, authenticator, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    monkeypatch.setattr(limiter.storage, "incr", Mock(side_effect=redis.ConnectionError))

    response = client.post("/auth/totp", json=build_totp_login(account, authenticator))

    assert response.status_code == 503
