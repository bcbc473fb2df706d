from apiflask import APIBlueprint

from letterlock.accounts.authentication import get_caller
from letterlock.billing import service
from letterlock.billing.schemas import ProductList, PurchaseRequest, SubscriptionEntity
from letterlock.rate_limits import limit_by_account

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/billing/products")
@blueprint.output(ProductList)
def list_products() -> ProductList:
    return service.list_products()


@blueprint.post("/billing/purchases")
@limit_by_account(lambda settings: settings.rate_limit_purchase)
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(SubscriptionEntity)
def redeem_purchase(body: PurchaseRequest) -> SubscriptionEntity:
    """Verify a receipt and add its product to the account's plan."""
    return service.redeem_purchase(get_caller().account_id, body)
