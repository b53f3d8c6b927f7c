from reachdeck_hub.browser.schemas import TabsChange
from reachdeck_hub.realtime.router import EventRouter

events = EventRouter()
events.add_push("tabs:update", TabsChange)
