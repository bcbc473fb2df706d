from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts import service, sign_in
from letterlock.accounts.authentication import get_caller
from letterlock.accounts.schemas import (
    AccountEntity,
    AvailabilityRequest,
    AvailabilityResponse,
    KeyLookupRequest,
    KeyLookupResponse,
    LoginRequest,
    LoginResponse,
    PreloginRequest,
    PreloginResponse,
    SignupRequest,
    SignupResponse,
)
from letterlock.accounts.usernames import is_username_available
from letterlock.rate_limits import limit_by_account, limit_by_ip

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/availability")
@limit_by_ip(lambda settings: settings.rate_limit_username_check)
@blueprint.input(AvailabilityRequest, arg_name="body")
@blueprint.output(AvailabilityResponse)
def check_availability(body: AvailabilityRequest) -> AvailabilityResponse:
    return AvailabilityResponse(available=is_username_available(body.username))


@blueprint.post("/auth/signup")
@limit_by_ip(lambda settings: settings.rate_limit_signup)
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(SignupResponse)
def sign_up(body: SignupRequest) -> SignupResponse:
    return service.sign_up(body)


@blueprint.post("/auth/prelogin")
@limit_by_ip(lambda settings: settings.rate_limit_username_check)
@blueprint.input(PreloginRequest, arg_name="body")
@blueprint.output(PreloginResponse)
def get_kdf_parameters(body: PreloginRequest) -> PreloginResponse:
    return service.get_kdf_parameters(body.username)


@blueprint.post("/auth/login")
@limit_by_ip(lambda settings: settings.rate_limit_login)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(LoginResponse)
def log_in(body: LoginRequest) -> LoginResponse:
    return sign_in.log_in(body)


@blueprint.post("/auth/logout")
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> None:
    service.log_out(get_caller().session_id)


@blueprint.get("/account")
@blueprint.output(AccountEntity)
def get_account() -> AccountEntity:
    return service.get_account(get_caller().account_id)


@blueprint.post("/keys/lookup")
@limit_by_account(lambda settings: settings.rate_limit_key_lookup)
@blueprint.input(KeyLookupRequest, arg_name="body")
@blueprint.output(KeyLookupResponse)
def look_up_keys(body: KeyLookupRequest) -> KeyLookupResponse:
    """Return the public keys of each address. Unknown and disabled addresses are omitted."""
    return KeyLookupResponse(items=service.look_up_keys(body.addresses))
