import pytest

from tests.factories import AccountFactory, get_address


@pytest.fixture
def recipient(app_context):
    return AccountFactory()


@pytest.fixture
def recipient_address(recipient):
    return get_address(recipient)


@pytest.fixture
def recipient_api(sign_in, recipient):
    return sign_in(recipient)
