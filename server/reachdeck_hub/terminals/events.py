"""Events of terminals. The shells live on the computer, so the hub only relays them."""

from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.realtime.connection import Role
from reachdeck_hub.realtime.router import EventRouter
from reachdeck_hub.terminals import schemas

KIND = "terminal"

events = EventRouter()
events.add_device_request(
    "term:list", schemas.TerminalListRequest, schemas.TerminalList, capability=Capability.TERMINAL
)
events.add_device_request("term:close", schemas.TerminalClose, capability=Capability.TERMINAL)
events.add_stream(
    "term:open",
    schemas.TerminalOpen,
    schemas.TerminalOpened,
    kind=KIND,
    get_capability=lambda _: Capability.TERMINAL,
)
events.add_stream_message("term:data", schemas.TerminalData, kind=KIND, sender=Role.HOST)
events.add_stream_message("term:gap", schemas.TerminalGap, kind=KIND, sender=Role.HOST)
events.add_stream_message("term:status", schemas.TerminalStatus, kind=KIND, sender=Role.HOST)
events.add_stream_message("term:inputAck", schemas.TerminalInputAck, kind=KIND, sender=Role.HOST)
events.add_stream_message("term:input", schemas.TerminalInput, kind=KIND, sender=Role.VIEWER)
events.add_stream_message("term:reply", schemas.TerminalReply, kind=KIND, sender=Role.VIEWER)
events.add_stream_message("term:ack", schemas.TerminalAck, kind=KIND, sender=Role.VIEWER)
events.add_stream_message("term:resize", schemas.TerminalResize, kind=KIND, sender=Role.VIEWER)
