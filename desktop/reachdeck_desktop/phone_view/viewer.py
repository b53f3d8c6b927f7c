"""Shows a phone's share until either side ends it."""

import asyncio
from contextlib import closing

from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.connection.reconnect import maintain_connection
from reachdeck_desktop.generated.models import Device
from reachdeck_desktop.phone_view.picture import decode_picture
from reachdeck_desktop.phone_view.share_stream import ShareStream
from reachdeck_desktop.phone_view.window import ShareWindow

# Tk must stay on the main thread on macOS, so the event loop polls it.
POLL_INTERVAL_SECONDS = 1 / 60


async def draw_until_closed(window: ShareWindow, stream: ShareStream) -> None:
    while not window.is_closed:
        if (jpeg := stream.take_picture()) is not None:
            window.show_picture(decode_picture(jpeg))
        window.process_events(stream.is_open)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def watch_phone(connection: HubConnection, phone: Device) -> bool:
    """Return True if the phone stopped sharing, and False if the user closed the window."""
    stream = ShareStream(connection, phone.id)
    await stream.open()
    with closing(ShareWindow(f"{phone.name} — Reachdeck")) as window:
        tasks = [
            asyncio.create_task(draw_until_closed(window, stream)),
            asyncio.create_task(stream.follow_until_ended()),
            asyncio.create_task(maintain_connection(connection)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)
        return not window.is_closed
