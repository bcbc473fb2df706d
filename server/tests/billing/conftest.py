import pytest

from letterlock.billing.prepaid_codes import issue_codes
from letterlock.billing.products import PRODUCTS_BY_ID
from tests.support.payloads import create_id


@pytest.fixture
def build_purchase(app_context):
    """`build_purchase(product_id)` returns a request body with a newly issued prepaid code."""

    def build_body(product_id):
        return {"id": create_id(), "productId": product_id, "receipt": issue_codes(PRODUCTS_BY_ID[product_id], 1)[0]}

    return build_body
