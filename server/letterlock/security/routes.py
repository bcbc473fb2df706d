from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts.authentication import get_caller
from letterlock.accounts.credentials import verify_password
from letterlock.accounts.schemas import LoginResponse
from letterlock.rate_limits import limit_by_account, limit_by_ip
from letterlock.security import devices, passwords, two_factor
from letterlock.security.schemas import (
    DeviceList,
    PasswordChangeRequest,
    PasswordProof,
    PasswordResetRequest,
    RecoverRequest,
    RecoverResponse,
    RecoveryCodeChangeRequest,
    TotpEnableRequest,
    TotpLoginRequest,
    TotpResetRequest,
    TotpSetup,
)

blueprint = APIBlueprint("security", __name__)


@blueprint.post("/auth/totp")
@limit_by_ip(lambda settings: settings.rate_limit_login)
@blueprint.input(TotpLoginRequest, arg_name="body")
@blueprint.output(LoginResponse)
def log_in_with_totp(body: TotpLoginRequest) -> LoginResponse:
    """Sign in with the password and a TOTP code, after `/auth/login` has answered `totp_required`."""
    return two_factor.log_in_with_totp(body)


@blueprint.post("/auth/totp/reset")
@limit_by_ip(lambda settings: settings.rate_limit_recovery)
@blueprint.input(TotpResetRequest, arg_name="body")
@blueprint.output(LoginResponse)
def reset_totp(body: TotpResetRequest) -> LoginResponse:
    """Turn TOTP off and sign in, with the password and the recovery code."""
    return two_factor.reset_totp(body)


@blueprint.post("/auth/recover")
@limit_by_ip(lambda settings: settings.rate_limit_recovery)
@blueprint.input(RecoverRequest, arg_name="body")
@blueprint.output(RecoverResponse)
def start_recovery(body: RecoverRequest) -> RecoverResponse:
    """Return the seed encrypted under the recovery code, with a single-use reset token."""
    return passwords.start_recovery(body)


@blueprint.post("/auth/recover/password")
@limit_by_ip(lambda settings: settings.rate_limit_recovery)
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(LoginResponse)
def reset_password(body: PasswordResetRequest) -> LoginResponse:
    return passwords.reset_password(body)


@blueprint.post("/account/password/check")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(PasswordProof, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def check_password(body: PasswordProof) -> None:
    verify_password(get_caller().account_id, body.auth_verifier)


@blueprint.put("/account/password")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: PasswordChangeRequest) -> None:
    passwords.change_password(get_caller(), body)


@blueprint.put("/account/recovery-code")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(RecoveryCodeChangeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def replace_recovery_code(body: RecoveryCodeChangeRequest) -> None:
    passwords.replace_recovery_code(get_caller().account_id, body)


@blueprint.post("/account/totp/setup")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(PasswordProof, arg_name="body")
@blueprint.output(TotpSetup)
def start_totp_setup(body: PasswordProof) -> TotpSetup:
    """Create a TOTP secret. Sign-in needs no code until `/account/totp/enable` confirms it."""
    return two_factor.start_totp_setup(get_caller().account_id, body)


@blueprint.post("/account/totp/enable")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(TotpEnableRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def enable_totp(body: TotpEnableRequest) -> None:
    two_factor.enable_totp(get_caller().account_id, body)


@blueprint.post("/account/totp/disable")
@limit_by_account(lambda settings: settings.rate_limit_password_check)
@blueprint.input(PasswordProof, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def disable_totp(body: PasswordProof) -> None:
    two_factor.disable_totp(get_caller().account_id, body)


@blueprint.get("/account/sessions")
@blueprint.output(DeviceList)
def list_devices() -> DeviceList:
    return DeviceList(items=devices.list_devices(get_caller()))


@blueprint.delete("/account/sessions/<uuid:session_id>")
@blueprint.output(EmptySchema, status_code=204)
def sign_out_device(session_id: UUID) -> None:
    """Revoke a session. Its device erases its data when it next connects."""
    devices.sign_out_device(get_caller().account_id, session_id)
