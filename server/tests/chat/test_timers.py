from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from letterlock.chat.models import ChatMessage, Payload
from letterlock.chat.tasks import delete_expired_payloads
from letterlock.clock import get_current_time
from letterlock.database import db

TIMER_SECONDS = 300


@pytest.fixture
def message(alice, bob, chat_id):
    return alice.send_message(chat_id, [bob], expiresAfterSec=TIMER_SECONDS)


@pytest.fixture
def advance_past_timer(time_machine):
    return lambda: time_machine.move_to(get_current_time() + timedelta(seconds=TIMER_SECONDS))


def test_senders_timer_starts_on_send(alice, message, advance_past_timer):
    advance_past_timer()

    assert alice.fetch_message(message) is None


def test_unread_message_does_not_expire(bob, message, advance_past_timer):
    bob.send_receipt("delivered", message)
    advance_past_timer()

    delete_expired_payloads()

    assert bob.fetch_message(message)["encBody"] == message["encBody"]


@pytest.mark.parametrize("is_private", [False, True])
def test_read_message_cannot_be_synced_after_its_timer(bob, message, advance_past_timer, is_private):
    bob.send_receipt("read", message, isPrivate=is_private)

    advance_past_timer()

    assert bob.fetch_message(message) is None


def test_second_read_does_not_restart_the_timer(bob, message):
    bob.send_receipt("read", message)
    first_expiry = bob.fetch_message(message)["expiresAt"]

    bob.send_receipt("read", message)

    assert bob.fetch_message(message)["expiresAt"] == first_expiry


def test_task_erases_a_message_that_expired_for_everyone(bob, message, advance_past_timer):
    bob.send_receipt("read", message)
    advance_past_timer()

    delete_expired_payloads()

    assert db.session.scalars(select(Payload)).all() == []
    assert db.session.get_one(ChatMessage, UUID(message["id"])).enc_body is None
