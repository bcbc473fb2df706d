import pytest

from tests.chat.participant import Participant, build_key_rotation
from tests.factories import AccountFactory


@pytest.fixture
def create_participant(sign_in, connect_socket):
    """`create_participant(account)` signs in on a new session. Without an argument it creates the account."""

    def create(account=None):
        account = account or AccountFactory()
        return Participant(account, sign_in(account), connect_socket)

    return create


@pytest.fixture
def alice(create_participant):
    return create_participant()


@pytest.fixture
def bob(create_participant):
    return create_participant()


@pytest.fixture
def carol(create_participant):
    return create_participant()


@pytest.fixture
def chat_id(alice, bob):
    """A direct conversation that is not a request, because Alice is Bob's contact."""
    bob.add_contact(alice)
    return alice.start_chat(bob)


@pytest.fixture
def group_id(alice, bob, carol):
    """A group of Alice, who is its admin, and of Bob and Carol, who have her as a contact."""
    bob.add_contact(alice)
    carol.add_contact(alice)
    return alice.create_group(bob, carol)


@pytest.fixture
def remove_carol(alice, bob, carol, group_id):
    def remove():
        assert alice.remove_member(group_id, carol, build_key_rotation([alice, bob])).status_code == 204

    return remove
