import jwt
import pytest

from letterlock.accounts.models import AccountSession, RevocationReason
from letterlock.accounts.sessions import revoke_sessions
from letterlock.accounts.tokens import decode_session_token
from letterlock.database import transaction
from tests.support.clients import HandshakeRefusedError


def revoke_account_sessions(account, reason):
    with transaction():
        revoke_sessions(reason, AccountSession.account_id == account.id)


def test_logout_revokes_the_token(api):
    api.post("/auth/logout")

    assert api.get("/account").json["code"] == "unauthenticated"


def test_logout_keeps_other_sessions(api, account, sign_in):
    other_device = sign_in(account)

    api.post("/auth/logout")

    assert other_device.get("/account").status_code == 200


def test_revocation_disconnects_the_socket(api, connect_socket):
    socket = connect_socket(token=api.token)

    api.post("/auth/logout")

    assert socket.wait_for_disconnect()


@pytest.mark.parametrize("reason", RevocationReason)
def test_only_a_remote_sign_out_tells_the_device_to_erase_its_data(api, account, reason):
    revoke_account_sessions(account, reason)

    expected_code = "session_signed_out" if reason is RevocationReason.REMOTE_SIGN_OUT else "unauthenticated"
    assert api.get("/account").json["code"] == expected_code


def test_refused_handshake_reports_a_remote_sign_out(api, account, connect_socket):
    revoke_account_sessions(account, RevocationReason.REMOTE_SIGN_OUT)

    with pytest.raises(HandshakeRefusedError, match="session_signed_out"):
        connect_socket(token=api.token)


def test_token_signed_with_another_key_is_refused(api):
    claims = {"sid": str(decode_session_token(api.token))}

    api.token = jwt.encode(claims, jwt.Key.load(b"k" * 32, "HS256"), "HS256")

    assert api.get("/account").status_code == 401
