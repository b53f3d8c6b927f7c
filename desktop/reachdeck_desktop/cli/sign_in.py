"""The steps of `reachdeck login`. Prompts run outside the event loop, so Ctrl-C ends them."""

import asyncio
import socket
from typing import TypeVar

import typer
from pydantic import BaseModel, ValidationError

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.connection.hub_api import HubApi, IncompatibleHubError
from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.connection.hub_url import normalize_hub_url
from reachdeck_desktop.connection.registration import register_device
from reachdeck_desktop.credentials import Account, load_account, save_credentials
from reachdeck_desktop.errors import ClientError, RequestError
from reachdeck_desktop.generated.models import (
    CodeRequest,
    CodeVerification,
    Health,
    LoginRequest,
    SignInResult,
)
from reachdeck_desktop.settings import create_settings_file

MAX_NAME_LENGTH = 40

BodyT = TypeVar("BodyT", bound=BaseModel)


class SignInPrompts:
    def __init__(self, hub_address: str, email: str, name: str | None) -> None:
        self._hub_url = normalize_hub_url(hub_address)
        self._email = email.strip()
        self._chosen_name = name.strip() if name is not None else None
        if self._chosen_name is not None and not 1 <= len(self._chosen_name) <= MAX_NAME_LENGTH:
            raise ClientError(f"The name must be 1 to {MAX_NAME_LENGTH} characters long.")
        self._name = self._chosen_name or socket.gethostname().split(".")[0][:MAX_NAME_LENGTH]
        asyncio.run(self._check_hub())

    def ask_and_sign_in(self) -> Account:
        password = _ask_password("Password (leave empty to get a code by email)")
        return self.sign_in_with_password(password) if password else self.sign_in_with_code()

    def sign_in_with_password(self, password: str) -> Account:
        body = self._create_body(LoginRequest, password=password)
        return asyncio.run(self._sign_in("/auth/login", body))

    def sign_in_with_code(self) -> Account:
        asyncio.run(self._request_code())
        print_line(f"If {self._email} has an account, a six-digit code is on its way.")
        code = "".join(filter(str.isdigit, typer.prompt("Code")))
        try:
            return self._verify_code(code=code)
        except RequestError as error:
            if error.code != "password_choice_required":
                raise

        print_line("This address isn't confirmed yet. Enter the account's password to keep it.")
        if password := _ask_password("Password (leave empty to go on without it)"):
            return self._verify_code(code=code, password=password)
        typer.confirm("Remove the password, and sign out the account's other devices?", abort=True)
        return self._verify_code(code=code, discard_password=True)

    def _verify_code(self, **fields: object) -> Account:
        body = self._create_body(CodeVerification, **fields)
        return asyncio.run(self._sign_in("/auth/code/verify", body))

    def _create_body(self, model: type[BodyT], **fields: object) -> BodyT:
        try:
            return model.model_validate({"email": self._email, "device_name": self._name, **fields})
        except ValidationError as error:
            raise ClientError("Wrong credentials") from error

    async def _check_hub(self) -> None:
        async with HubApi(self._hub_url) as api:
            try:
                await api.request("GET", "/health", Health)
            except RequestError as error:
                if error.code != "not_found":
                    raise
                raise IncompatibleHubError(self._hub_url) from error

    async def _request_code(self) -> None:
        async with HubApi(self._hub_url) as api:
            await api.send("POST", "/auth/code/request", body=self._create_body(CodeRequest))

    async def _sign_in(self, path: str, body: BaseModel) -> Account:
        async with HubApi(self._hub_url) as api:
            result = await api.request("POST", path, SignInResult, body=body)

        # Signing in again keeps the device's record, and the name that it has on the hub.
        previous = load_account()
        async with HubApi(self._hub_url, result.token) as api:
            names = {device.id: device.name for device in await api.list_devices()}
        device_id = previous.device_id if previous and previous.device_id in names else None
        name = self._chosen_name or (names[device_id] if device_id else self._name)

        connection = HubConnection(self._hub_url, result.token)
        try:
            await connection.connect()
            device = await register_device(
                connection, device_id=device_id, name=name, report={}, is_reachable=False
            )
        finally:
            await connection.close()

        account = Account(
            hub_url=self._hub_url,
            email=result.user.email,
            device_id=device.id,
            device_name=device.name,
        )
        save_credentials(account, result.token)
        create_settings_file()
        return account


def _ask_password(prompt: str) -> str:
    password: str = typer.prompt(prompt, default="", show_default=False, hide_input=True)
    return password
