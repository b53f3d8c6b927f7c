"""The hub's REST API."""

from collections.abc import Mapping
from http import HTTPStatus
from types import TracebackType
from typing import Self, TypeVar

import aiohttp
from pydantic import BaseModel, ValidationError

from reachdeck_desktop.errors import HubUnreachableError, RequestError, SignedOutError
from reachdeck_desktop.generated.models import Device, DevicePage, ErrorBody

REQUEST_TIMEOUT_SECONDS = 30

ResultT = TypeVar("ResultT", bound=BaseModel)
Query = Mapping[str, str | int]


class IncompatibleHubError(RequestError):
    def __init__(self, hub_url: str) -> None:
        super().__init__("incompatible_hub", f"Not a compatible hub: {hub_url}")


class HubApi:
    """Every method raises `RequestError` on a refusal or a network failure."""

    def __init__(self, hub_url: str, token: str | None = None) -> None:
        self.hub_url = hub_url
        self._token = token
        # `http` carries no token, so it is safe for URLs that the hub hands out.
        self.http = aiohttp.ClientSession()

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(
        self,
        error_type: type[BaseException] | None,
        error: BaseException | None,
        traceback: TracebackType | None,
    ) -> None:
        await self.http.close()

    async def request(
        self,
        method: str,
        path: str,
        result_model: type[ResultT],
        *,
        body: BaseModel | None = None,
        query: Query | None = None,
    ) -> ResultT:
        """Call a route and return its response as `result_model`."""
        return self._parse(result_model, await self.send(method, path, body=body, query=query))

    async def send(
        self, method: str, path: str, *, body: BaseModel | None = None, query: Query | None = None
    ) -> bytes:
        """Call a route and return its response body unparsed."""
        try:
            async with self.http.request(
                method,
                self.hub_url + path,
                params=query,
                json=body.model_dump(mode="json", by_alias=True) if body else None,
                headers={"Authorization": f"Bearer {self._token}"} if self._token else None,
                # A redirect could carry a password to a host that the user never named.
                allow_redirects=False,
                timeout=aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
            ) as response:
                content = await response.read()
        except aiohttp.ClientConnectorCertificateError as error:
            raise RequestError(
                "hub_unreachable", f"The certificate of {self.hub_url} isn't trusted."
            ) from error
        except (aiohttp.ClientError, TimeoutError) as error:
            raise HubUnreachableError(self.hub_url) from error

        if response.status < HTTPStatus.MULTIPLE_CHOICES:
            return content
        if response.status in (HTTPStatus.BAD_GATEWAY, HTTPStatus.GATEWAY_TIMEOUT):
            raise HubUnreachableError(self.hub_url)
        refusal = self._parse(ErrorBody, content)
        if refusal.code == "unauthorized":
            raise SignedOutError
        raise RequestError(refusal.code, refusal.message)

    async def list_devices(self) -> list[Device]:
        page = await self.request("GET", "/devices", DevicePage)
        devices = page.items
        while page.next_cursor:
            page = await self.request(
                "GET", "/devices", DevicePage, query={"cursor": page.next_cursor}
            )
            devices += page.items
        return devices

    def _parse(self, model: type[ResultT], content: bytes) -> ResultT:
        try:
            return model.model_validate_json(content)
        except ValidationError as error:
            raise IncompatibleHubError(self.hub_url) from error
