from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response

from letterlock.proxy import service
from letterlock.proxy.schemas import ImageQuery, UnsubscribeRequest
from letterlock.rate_limits import limit_by_account

blueprint = APIBlueprint("proxy", __name__)


@blueprint.get("/proxy")
@limit_by_account(lambda settings: settings.rate_limit_proxy)
@blueprint.input(ImageQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/*")
def fetch_image(query: ImageQuery) -> Response:
    """Fetch a remote raster image without cookies or referrer, and strip its metadata."""
    image = service.fetch_image(query.url)
    return Response(image.content, content_type=image.content_type)


@blueprint.post("/proxy/unsubscribe")
@limit_by_account(lambda settings: settings.rate_limit_unsubscribe)
@blueprint.input(UnsubscribeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def send_unsubscribe_request(body: UnsubscribeRequest) -> None:
    """Send the one-click request of RFC 8058 to a List-Unsubscribe URL."""
    service.send_unsubscribe_request(body.url)
