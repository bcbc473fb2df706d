"""Creates and revokes sessions, and tracks their sockets."""

from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update

from letterlock.accounts.models import AccountSession, RevocationReason, SessionSocket
from letterlock.accounts.tokens import encode_session_token
from letterlock.clock import get_current_time
from letterlock.database import db, run_after_commit, transaction
from letterlock.realtime import disconnect_sockets

IS_ACTIVE = AccountSession.revocation_reason.is_(None)
# After any revocation but a sign-out the device keeps the account's data, and a later remote sign-out must still reach it.
HOLDS_ACCOUNT_DATA = IS_ACTIVE | AccountSession.revocation_reason.not_in(
    [RevocationReason.LOGGED_OUT, RevocationReason.REMOTE_SIGN_OUT]
)


def create_session(account_id: UUID, device_name: str | None) -> str:
    """Add a session in the caller's transaction and return its bearer token."""
    session = AccountSession(id=uuid4(), account_id=account_id, device_name=device_name)
    db.session.add(session)
    return encode_session_token(session.id)


def revoke_sessions(reason: RevocationReason, *conditions: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `conditions` in the caller's transaction, and disconnect their sockets after it."""
    db.session.execute(update(AccountSession).where(HOLDS_ACCOUNT_DATA, *conditions).values(revocation_reason=reason))
    socket_ids = db.session.scalars(
        delete(SessionSocket)
        .where(SessionSocket.session_id.in_(select(AccountSession.id).where(*conditions)))
        .returning(SessionSocket.socket_id)
    ).all()
    run_after_commit(partial(disconnect_sockets, socket_ids))


def register_socket(session_id: UUID, socket_id: str) -> None:
    """Record `socket_id` if the session is active. The UPDATE's row lock orders this against a revocation."""
    with transaction():
        active_session_id = db.session.scalar(
            update(AccountSession)
            .where(AccountSession.id == session_id, IS_ACTIVE)
            .values(last_seen_at=get_current_time())
            .returning(AccountSession.id)
        )
        if active_session_id:
            db.session.add(SessionSocket(socket_id=socket_id, session_id=session_id))


def unregister_socket(socket_id: str) -> None:
    with transaction():
        db.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == socket_id))
