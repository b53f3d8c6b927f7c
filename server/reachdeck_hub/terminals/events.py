from reachdeck_hub.realtime.router import EventRouter

events = EventRouter()
