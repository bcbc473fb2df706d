from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from letterlock.accounts.schemas import EncryptedSeed, EnteredUsername, KdfVersion, LoginRequest, SessionOptions
from letterlock.schemas import Binary, Salt, Schema, Secret, Text

TotpCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class NewPassword(Schema):
    kdf_salt: Salt
    kdf_version: KdfVersion
    auth_verifier: Secret
    enc_priv_key_pwd: EncryptedSeed


class TotpLoginRequest(LoginRequest):
    totp_code: TotpCode


class TotpResetRequest(LoginRequest):
    recovery_verifier: Secret


class RecoverRequest(Schema):
    username: EnteredUsername
    recovery_verifier: Secret
    totp_code: TotpCode | None = None


class RecoverResponse(Schema):
    enc_priv_key_recovery: Binary
    reset_token: str


class PasswordResetRequest(SessionOptions):
    reset_token: Text
    new_password: NewPassword


class PasswordProof(Schema):
    auth_verifier: Secret


class PasswordChangeRequest(PasswordProof):
    new_password: NewPassword


class RecoveryCodeChangeRequest(PasswordProof):
    recovery_verifier: Secret
    enc_priv_key_recovery: EncryptedSeed


class TotpEnableRequest(PasswordProof):
    totp_code: TotpCode


class TotpSetup(Schema):
    secret: str
    uri: str


class Device(Schema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_seen_at: datetime
    is_current: bool
    is_active: bool = Field(description="False if the device holds the account's data but must sign in again.")


class DeviceList(Schema):
    items: list[Device]
