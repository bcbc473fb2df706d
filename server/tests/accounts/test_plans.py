from datetime import timedelta

import pytest

from tests.factories import AccountFactory
from tests.support.clock import advance_time


@pytest.mark.parametrize(("elapsed_hours", "expected_plan"), [(71, "trial"), (72, "expired")])
def test_trial_expires_by_the_clock(api, elapsed_hours, expected_plan):
    with advance_time(timedelta(hours=elapsed_hours)):
        assert api.get("/account").json["plan"] == expected_plan


@pytest.mark.parametrize(("elapsed_days", "expected_plan"), [(36, "paid"), (37, "expired")])
def test_thirty_day_plan_has_seven_days_of_grace(sign_in, elapsed_days, expected_plan):
    api = sign_in(AccountFactory(is_paid=True))

    with advance_time(timedelta(days=elapsed_days)):
        assert api.get("/account").json["plan"] == expected_plan
