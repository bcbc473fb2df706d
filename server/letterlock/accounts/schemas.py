from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from letterlock.accounts.models import Plan
from letterlock.schemas import (
    MAX_ADDRESS_LENGTH,
    Address,
    Binary,
    PublicKey,
    Salt,
    Schema,
    Secret,
    SigningPublicKey,
    Text,
    limit_size,
)

MAX_LOOKUP_ADDRESS_COUNT = 200

Username = Annotated[str, StringConstraints(min_length=3, max_length=32, pattern=r"^[a-z0-9]+(\.[a-z0-9]+)*$")]
# What a user types to sign in; `usernames.normalize_username` turns it into a username.
EnteredUsername = Annotated[Text, StringConstraints(max_length=MAX_ADDRESS_LENGTH)]
DeviceName = Annotated[Text, StringConstraints(max_length=200)]
KdfVersion = Annotated[int, Field(ge=1, le=255)]
EncryptedSeed = Annotated[Binary, limit_size(256)]


class AccountEntity(Schema):
    id: UUID
    username: str
    address: str
    plan: Plan
    quota_bytes: int
    used_bytes: int
    vault_bytes: int
    trial_ends_at: datetime
    plan_expires_at: datetime | None
    totp_enabled: bool
    created_at: datetime


class AvailabilityRequest(Schema):
    username: Username


class AvailabilityResponse(Schema):
    available: bool


class SignupRequest(Schema):
    username: Username
    kdf_salt: Salt
    kdf_version: KdfVersion
    auth_verifier: Secret
    recovery_verifier: Secret
    public_key: PublicKey
    signing_public_key: SigningPublicKey
    enc_priv_key_pwd: EncryptedSeed
    enc_priv_key_recovery: EncryptedSeed
    device_name: DeviceName | None = None


class SignupResponse(Schema):
    token: str
    account: AccountEntity


class PreloginRequest(Schema):
    username: EnteredUsername


class PreloginResponse(Schema):
    kdf_salt: Binary
    kdf_version: int


class SessionOptions(Schema):
    device_name: DeviceName | None = None
    cancel_deletion: bool = False
    revoked_token: Text | None = Field(
        default=None, repr=False, description="The token of this device's previous session, which leaves the device list."
    )


class LoginRequest(SessionOptions):
    username: EnteredUsername
    auth_verifier: Secret


class LoginResponse(Schema):
    token: str
    enc_priv_key_pwd: Binary
    account: AccountEntity


class KeyLookupRequest(Schema):
    addresses: list[Address] = Field(max_length=MAX_LOOKUP_ADDRESS_COUNT)


class AddressKeys(Schema):
    address: str
    public_key: Binary
    signing_public_key: Binary


class KeyLookupResponse(Schema):
    items: list[AddressKeys]
