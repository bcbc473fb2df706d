"""Collaborators that differ between production, development and tests. An entry point builds them."""

from dataclasses import dataclass

from letterlock.billing.prepaid_codes import PrepaidCodeVerifier
from letterlock.billing.receipts import ReceiptVerifier
from letterlock.config import Settings
from letterlock.gateway.resolver import Resolver, SystemResolver
from letterlock.proxy.transport import HttpTransport, RequestsTransport
from letterlock.storage.factory import create_object_store
from letterlock.storage.object_store import ObjectStore


@dataclass(frozen=True)
class Services:
    object_store: ObjectStore
    receipt_verifier: ReceiptVerifier
    resolver: Resolver
    http_transport: HttpTransport


def create_services(settings: Settings) -> Services:
    return Services(
        object_store=create_object_store(settings.storage_url),
        receipt_verifier=PrepaidCodeVerifier(),
        resolver=SystemResolver(),
        http_transport=RequestsTransport(),
    )
