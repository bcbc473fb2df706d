import pyotp
import pytest
import time_machine

from letterlock.clock import get_current_time
from letterlock.database import db
from letterlock.security.totp import seal_totp_secret


@pytest.fixture
def frozen_clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def authenticator(account, frozen_clock):
    """Turns TOTP on for `account` and returns its code generator."""
    secret = pyotp.random_base32()
    account.totp_secret_enc = seal_totp_secret(account, secret)
    account.totp_enabled = True
    db.session.commit()
    return pyotp.TOTP(secret)
