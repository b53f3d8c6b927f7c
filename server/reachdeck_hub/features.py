"""The one list of every domain's routes and events. Importing it also loads every table."""

from reachdeck_hub import operations
from reachdeck_hub.auth import account_routes
from reachdeck_hub.auth import events as auth_events
from reachdeck_hub.auth import routes as auth_routes
from reachdeck_hub.browser import events as browser_events
from reachdeck_hub.browser import routes as browser_routes
from reachdeck_hub.devices import events as device_events
from reachdeck_hub.devices import routes as device_routes
from reachdeck_hub.files import events as file_events
from reachdeck_hub.files import routes as file_routes
from reachdeck_hub.handoffs import events as handoff_events
from reachdeck_hub.handoffs import routes as handoff_routes
from reachdeck_hub.jobs import events as job_events
from reachdeck_hub.jobs import routes as job_routes
from reachdeck_hub.realtime import events as stream_events
from reachdeck_hub.screens import events as screen_events
from reachdeck_hub.terminals import events as terminal_events

ROUTERS = [
    operations.router,
    auth_routes.router,
    account_routes.router,
    device_routes.router,
    file_routes.router,
    job_routes.router,
    browser_routes.router,
    handoff_routes.router,
]

EVENT_ROUTERS = [
    auth_events.events,
    device_events.events,
    stream_events.events,
    screen_events.events,
    terminal_events.events,
    file_events.events,
    job_events.events,
    browser_events.events,
    handoff_events.events,
]

EVENT_DEFINITIONS = [definition for router in EVENT_ROUTERS for definition in router.definitions]
