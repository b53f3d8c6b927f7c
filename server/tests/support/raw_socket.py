"""A socket that sends what a Socket.IO client would refuse to, and reads only when asked."""

import json

import aiohttp
from socketio import packet

from tests.support.waiting import TIMEOUT_SECONDS


class EscapedPacket(packet.Packet):
    # The standard encoder escapes lone surrogates, and writes NaN.
    json = json


class RawSocket:
    def __init__(self, websocket):
        self._websocket = websocket

    async def send_handshake(self, token):
        await self._websocket.send_str("40" + json.dumps({"token": token}))

    async def send_event(self, event, payload):
        encoded = EscapedPacket(packet.EVENT, [event, payload], id=1).encode()
        header, *attachments = encoded if isinstance(encoded, list) else [encoded]
        await self._websocket.send_str("4" + header)
        for attachment in attachments:
            await self._websocket.send_bytes(attachment)

    async def receive_until(self, *prefixes):
        """Returns the text packets up to the first that starts with one of `prefixes`."""
        packets = []
        while not (packets and packets[-1].startswith(prefixes)):
            message = await self._websocket.receive(TIMEOUT_SECONDS)
            assert not self._websocket.closed, packets
            if message.data == "2":
                await self._websocket.send_str("3")
            elif message.type == aiohttp.WSMsgType.TEXT:
                packets.append(message.data)
        return packets

    async def sign_in(self, token):
        await self.send_handshake(token)
        await self.receive_until("40")

    async def call(self, event, payload):
        await self.send_event(event, payload)
        packets = await self.receive_until("43", "46")
        return EscapedPacket(encoded_packet=packets[-1][1:]).data[0]


async def open_raw_socket(hub_url, exit_stack):
    session = await exit_stack.enter_async_context(aiohttp.ClientSession())
    websocket = await session.ws_connect(f"{hub_url}/socket.io/?EIO=4&transport=websocket")
    await websocket.receive()
    return RawSocket(websocket)
