"""The sessions whose devices hold the account's data, as the user sees them."""

from uuid import UUID

from sqlalchemy import select

from letterlock.accounts.authentication import Caller
from letterlock.accounts.models import AccountSession, RevocationReason
from letterlock.accounts.sessions import HOLDS_ACCOUNT_DATA, IS_ACTIVE, revoke_sessions
from letterlock.database import db, transaction
from letterlock.errors import NotFoundError
from letterlock.security.schemas import Device


def list_devices(caller: Caller) -> list[Device]:
    is_current = (AccountSession.id == caller.session_id).label("is_current")
    rows = db.session.execute(
        select(
            AccountSession.id,
            AccountSession.device_name,
            AccountSession.created_at,
            AccountSession.last_seen_at,
            is_current,
            IS_ACTIVE.label("is_active"),
        )
        .where(AccountSession.account_id == caller.account_id, HOLDS_ACCOUNT_DATA)
        .order_by(is_current.desc(), AccountSession.last_seen_at.desc())
    )
    return [Device.model_validate(row) for row in rows]


def sign_out_device(account_id: UUID, session_id: UUID) -> None:
    with transaction():
        session = db.session.get(AccountSession, session_id)
        if session is None or session.account_id != account_id:
            raise NotFoundError
        revoke_sessions(RevocationReason.REMOTE_SIGN_OUT, AccountSession.id == session_id)
