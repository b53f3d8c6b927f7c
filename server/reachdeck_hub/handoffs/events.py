from reachdeck_hub.handoffs.schemas import Handoff
from reachdeck_hub.realtime.router import EventRouter

events = EventRouter()
events.add_push("handoff:update", Handoff)
