"""Accounts and devices that use a hub as the app and the desktop client do."""

import asyncio
from collections import defaultdict
from contextlib import AsyncExitStack
from uuid import uuid4

import aiohttp
import httpx
import socketio

from reachdeck_hub.devices.schemas import Capability
from tests.support.waiting import TIMEOUT_SECONDS

PASSWORD = "correct horse battery"


def create_email():
    return f"{uuid4().hex}@example.com"


class Client:
    """One session: `http` for routes, and a socket once it has connected."""

    def __init__(self, hub_url, token, exit_stack):
        self.hub_url = hub_url
        self.token = token
        self.id = None
        self.http = httpx.AsyncClient(
            base_url=hub_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=TIMEOUT_SECONDS,
            verify=False,
        )
        self.socket = None
        self.events = defaultdict(asyncio.Queue)
        self._answers = {}
        self._exit_stack = exit_stack
        exit_stack.push_async_callback(self.http.aclose)

    async def connect(self):
        """Opens a socket, or raises socketio's ConnectionError with the refusal in `refusal`."""
        http_session = await self._exit_stack.enter_async_context(aiohttp.ClientSession())
        self.socket = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self._exit_stack.push_async_callback(self.socket.disconnect)
        self.socket.on("*", self._record_event)
        self.socket.on("connect_error", lambda error: setattr(self, "refusal", error))
        await self.socket.connect(
            self.hub_url,
            auth={"token": self.token, "protocolVersion": 1},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    async def register(self, kind="computer", **fields):
        registration = {
            "name": f"Test {kind}",
            "kind": kind,
            "platform": "linux" if kind == "computer" else "android",
            "capabilities": list(Capability),
        }
        device = await self.request("device:register", registration | fields)
        self.id = device["id"]
        return device

    async def call(self, event, payload=None):
        """Returns the whole acknowledgement."""
        return await self.socket.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def request(self, event, payload=None):
        acknowledgement = await self.call(event, payload)
        assert acknowledgement["ok"], acknowledgement
        return acknowledgement["result"]

    async def get_error_code(self, event, payload=None):
        acknowledgement = await self.call(event, payload)
        assert not acknowledgement["ok"], acknowledgement
        return acknowledgement["error"]["code"]

    async def receive(self, event):
        """Returns the payload of the next `event`, which may have arrived already."""
        return await asyncio.wait_for(self.events[event].get(), TIMEOUT_SECONDS)

    def answer(self, event, result):
        """Acknowledges `event` with `result`, or with what `result(payload)` returns."""
        get_result = result if callable(result) else lambda _payload: result
        self._answers[event] = lambda payload: {"ok": True, "result": get_result(payload)}

    def refuse(self, event, code, message):
        error = {"code": code, "message": message}
        self._answers[event] = lambda _payload: {"ok": False, "error": error}

    def _record_event(self, event, payload=None):
        self.events[event].put_nowait(payload)
        return self._answers.get(event, lambda _payload: {"ok": True, "result": {}})(payload)


class Account(Client):
    """The session that signed up, which has no device."""

    def __init__(self, hub_url, sign_in_result, exit_stack):
        super().__init__(hub_url, sign_in_result["token"], exit_stack)
        self.id = sign_in_result["user"]["id"]
        self.email = sign_in_result["user"]["email"]

    async def log_in(self, hub_url=None):
        credentials = {"email": self.email, "password": PASSWORD}
        response = await self.http.post("/auth/login", json=credentials)
        return Client(hub_url or self.hub_url, response.json()["token"], self._exit_stack)

    async def get_code(self, mailbox):
        await self.http.post("/auth/code/request", json={"email": self.email})
        return await mailbox.take_code(self.email)

    async def connect_device(self, kind="computer", hub_url=None, **fields):
        """Returns a new session that is connected and registered, with its device's id as `id`."""
        client = await self.log_in(hub_url)
        await client.connect()
        await client.register(kind, **fields)
        return client


class ClientFactory(AsyncExitStack):
    def create_client(self, hub_url, token=None):
        return Client(hub_url, token, self)

    async def create_account(self, hub_url):
        credentials = {"email": create_email(), "password": PASSWORD}
        response = await self.create_client(hub_url).http.post("/auth/signup", json=credentials)
        return Account(hub_url, response.raise_for_status().json(), self)
