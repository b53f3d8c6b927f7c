"""The names of every route and event in the contract."""

from reachdeck_hub.app import create_api
from reachdeck_hub.features import EVENT_DEFINITIONS
from tests.contract import cases

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]
BEARER_ROUTES = sorted(set(ROUTES) - cases.PUBLIC_ROUTES - {cases.DOWNLOAD_ROUTE})
CLIENT_EVENTS = [item.name for item in EVENT_DEFINITIONS if item.handler]
HUB_EVENTS = [item.name for item in EVENT_DEFINITIONS if not item.handler]
