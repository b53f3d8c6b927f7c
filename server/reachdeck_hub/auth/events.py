from reachdeck_hub.auth.schemas import SignInNotice
from reachdeck_hub.realtime.router import EventRouter
from reachdeck_hub.schemas import Empty

events = EventRouter()
events.add_push("account:signIn", SignInNotice)
events.add_push("session:revoke", Empty)
