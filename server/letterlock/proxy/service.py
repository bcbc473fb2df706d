from gevent.util import wrap_errors

from letterlock.concurrency import run_in_thread
from letterlock.context import get_services, get_settings
from letterlock.errors import ServiceError
from letterlock.proxy.guards import GuardedClient
from letterlock.proxy.images import CleanImage, strip_metadata


def fetch_image(url: str) -> CleanImage:
    data = _create_client().fetch_body(url)
    result: CleanImage | ServiceError = run_in_thread(wrap_errors((ServiceError,), strip_metadata), data)
    if isinstance(result, ServiceError):
        raise result
    return result


def send_unsubscribe_request(url: str) -> None:
    _create_client().post_form(url, {"List-Unsubscribe": "One-Click"})


def _create_client() -> GuardedClient:
    return GuardedClient(get_services().resolver, get_services().http_transport, get_settings().proxy_timeout_seconds)
