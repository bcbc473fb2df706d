"""Factories commit their rows, so that requests see them. They need the `app_context` fixture or one built on it."""

import secrets
from datetime import timedelta
from uuid import uuid4

import factory
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.asymmetric.x25519 import X25519PrivateKey

from letterlock.accounts.models import Account, Plan
from letterlock.accounts.plans import TRIAL_DURATION, TRIAL_QUOTA_BYTES
from letterlock.accounts.sessions import create_session
from letterlock.accounts.verifiers import PASSWORD_HASHER
from letterlock.aliases.models import Alias
from letterlock.clock import get_current_time
from letterlock.database import db, transaction

AUTH_VERIFIER = b"a" * 32
RECOVERY_VERIFIER = b"r" * 32


def create_public_key():
    return X25519PrivateKey.generate().public_key().public_bytes_raw()


def create_signing_public_key():
    return Ed25519PrivateKey.generate().public_key().public_bytes_raw()


def get_address(account):
    return f"{account.username}@letterlock.test"


def create_token(account):
    with transaction():
        return create_session(account.id, "Test phone")


class BaseFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class AccountFactory(BaseFactory):
    class Meta:
        model = Account

    class Params:
        is_full = factory.Trait(used_bytes=TRIAL_QUOTA_BYTES)
        is_expired = factory.Trait(trial_ends_at=factory.LazyFunction(lambda: get_current_time() - timedelta(seconds=1)))
        is_paid = factory.Trait(
            plan=Plan.PAID, plan_expires_at=factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))
        )

    username = factory.Sequence(lambda number: f"user{number}")
    auth_verifier = PASSWORD_HASHER.hash(AUTH_VERIFIER)
    recovery_verifier = PASSWORD_HASHER.hash(RECOVERY_VERIFIER)
    kdf_salt = factory.LazyFunction(lambda: secrets.token_bytes(16))
    kdf_version = 1
    public_key = factory.LazyFunction(create_public_key)
    signing_public_key = factory.LazyFunction(create_signing_public_key)
    enc_priv_key_pwd = factory.LazyFunction(lambda: secrets.token_bytes(61))
    enc_priv_key_recovery = factory.LazyFunction(lambda: secrets.token_bytes(61))
    plan = Plan.TRIAL
    plan_expires_at = None
    quota_bytes = TRIAL_QUOTA_BYTES
    used_bytes = 0
    trial_ends_at = factory.LazyFunction(lambda: get_current_time() + TRIAL_DURATION)


class AliasFactory(BaseFactory):
    class Meta:
        model = Alias

    id = factory.LazyFunction(uuid4)
    account_id = factory.LazyFunction(lambda: AccountFactory().id)
    address = factory.Sequence(lambda number: f"alias-{number}@letterlock.test")
    public_key = factory.LazyFunction(create_public_key)
    signing_public_key = factory.LazyFunction(create_signing_public_key)
