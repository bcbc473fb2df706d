"""Authentication by default: every route needs a live session unless its feature lists it as public."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from flask import Flask, g, request
from sqlalchemy import select

from letterlock.accounts.errors import SessionSignedOutError
from letterlock.accounts.models import Account, AccountSession, RevocationReason
from letterlock.accounts.tokens import decode_session_token
from letterlock.batching import Batcher
from letterlock.database import AnyRow, execute_in_autocommit, match_any_parameter
from letterlock.errors import UnauthenticatedError
from letterlock.feature import Feature, list_public_endpoints
from letterlock.units import KIB

MAX_PUBLIC_REQUEST_BYTES = 16 * KIB

SELECT_SESSIONS = select(AccountSession.id, AccountSession.account_id, AccountSession.revocation_reason).where(
    match_any_parameter(AccountSession.id, "session_ids")
)


@dataclass(frozen=True)
class Caller:
    account_id: UUID
    session_id: UUID


def init_authentication(app: Flask, features: Sequence[Feature]) -> None:
    public_endpoints = list_public_endpoints(features)

    @app.before_request
    def authenticate_request() -> None:
        # Flask answers unmatched URLs and OPTIONS itself, without calling a view function.
        if request.endpoint is None or request.method == "OPTIONS":
            return
        if request.endpoint in public_endpoints:
            request.max_content_length = MAX_PUBLIC_REQUEST_BYTES
            return
        authenticate_session(decode_session_token(_get_bearer_token()))


def authenticate_session(session_id: UUID) -> None:
    """Make `session_id` the caller of the current request or socket event, unless it is revoked."""
    session = _session_batcher.process_item(session_id)
    if session and session.revocation_reason is RevocationReason.REMOTE_SIGN_OUT:
        raise SessionSignedOutError(details={"isDeletionPending": _is_deletion_pending(session.account_id)})
    if session is None or session.revocation_reason:
        raise UnauthenticatedError
    g.caller = Caller(session.account_id, session_id)


def get_caller() -> Caller:
    return cast(Caller, g.caller)


def _fetch_sessions(session_ids: list[UUID]) -> "list[AnyRow | None]":
    sessions = {session.id: session for session in execute_in_autocommit(SELECT_SESSIONS, {"session_ids": session_ids})}
    return [sessions.get(session_id) for session_id in session_ids]


# A batch starts after its last caller has arrived, so every caller sees each revocation that preceded it.
_session_batcher = Batcher(_fetch_sessions)


def _is_deletion_pending(account_id: UUID) -> bool:
    select_disabled_account = select(Account.id).where(Account.id == account_id, Account.disabled_at.is_not(None))
    return bool(execute_in_autocommit(select_disabled_account))


def _get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthenticatedError
    return authorization.token
