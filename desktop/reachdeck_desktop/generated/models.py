# Generated from server/openapi.json by `npm run generate`.

from __future__ import annotations

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from typing_extensions import TypeAliasType


class Account(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    email: Annotated[str, Field(title="Email")]
    email_confirmed: Annotated[bool, Field(alias="emailConfirmed", title="Emailconfirmed")]
    has_password: Annotated[bool, Field(alias="hasPassword", title="Haspassword")]
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]


class CodeRequest(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]


Password = TypeAliasType(
    "Password", Annotated[str, Field(max_length=256, min_length=1, title="Password")]
)


DeviceName = TypeAliasType(
    "DeviceName", Annotated[str, Field(max_length=40, min_length=1, title="Devicename")]
)


class CodeVerification(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    code: Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")]
    password: Annotated[Password | None, Field(title="Password")] = None
    discard_password: Annotated[bool, Field(alias="discardPassword", title="Discardpassword")] = (
        False
    )
    device_name: Annotated[DeviceName | None, Field(alias="deviceName", title="Devicename")] = None


class DeviceRemoval(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]


class DeviceRename(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    name: Annotated[str, Field(max_length=40, min_length=1, title="Name")]


class EmailConfirmation(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    code: Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")]


class Empty(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )


class ErrorBody(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    code: Annotated[str, Field(max_length=100, title="Code")]
    message: Annotated[str, Field(max_length=4000, title="Message")]


class Handshake(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    token: Annotated[str, Field(max_length=2000, title="Token")]
    protocol_version: Annotated[
        int, Field(alias="protocolVersion", ge=1, title="Protocolversion")
    ] = 1


class Health(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    version: Annotated[str, Field(title="Version")]
    protocol_version: Annotated[int, Field(alias="protocolVersion", title="Protocolversion")]
    signup_enabled: Annotated[bool, Field(alias="signupEnabled", title="Signupenabled")]
    codes_enabled: Annotated[bool, Field(alias="codesEnabled", title="Codesenabled")]


Code = TypeAliasType("Code", Annotated[str, Field(pattern="^[0-9]{6}$", title="Code")])


class IdentityProof(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    password: Annotated[Password | None, Field(title="Password")] = None
    code: Annotated[Code | None, Field(title="Code")] = None


class LoginRequest(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    password: Annotated[str, Field(max_length=256, min_length=1, title="Password")]
    device_name: Annotated[DeviceName | None, Field(alias="deviceName", title="Devicename")] = None


class PasswordChange(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    password: Annotated[Password | None, Field(title="Password")] = None
    code: Annotated[Code | None, Field(title="Code")] = None
    new_password: Annotated[
        str, Field(alias="newPassword", max_length=256, min_length=8, title="Newpassword")
    ]


class RequestOrigin(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    name: Annotated[str, Field(title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]


class SessionRevokeContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class SignInNotice(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_name: Annotated[str | None, Field(alias="deviceName", title="Devicename")]
    at: Annotated[AwareDatetime, Field(title="At")]


class SignInResult(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    token: Annotated[str, Field(title="Token")]
    user: Account


class SignupRequest(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    email: Annotated[str, Field(max_length=320, title="Email")]
    password: Annotated[str, Field(max_length=256, min_length=8, title="Password")]


Message = TypeAliasType("Message", Annotated[str, Field(max_length=1000, title="Message")])


class StreamClose(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    stream_id: Annotated[UUID, Field(alias="streamId", title="Streamid")]
    reason: Annotated[str, Field(max_length=100, title="Reason")] = "closed"
    message: Annotated[Message | None, Field(title="Message")] = None


class StreamCloseContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: StreamClose
    result: Empty


class SuccessAcknowledgement(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    ok: Annotated[Literal[True], Field(title="Ok")]
    result: Annotated[dict[str, Any] | None, Field(title="Result")] = None


class UnavailableCapability(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    capability: Annotated[
        Literal["files", "screenView", "screenControl", "terminal", "agent"],
        Field(title="Capability"),
    ]
    reason: Annotated[str, Field(max_length=500, title="Reason")]


class AccountSignInContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: SignInNotice
    result: Empty


class Device(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    id: Annotated[UUID, Field(title="Id")]
    user_id: Annotated[UUID, Field(alias="userId", title="Userid")]
    name: Annotated[str, Field(title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]
    platform: Annotated[str, Field(title="Platform")]
    capabilities: Annotated[
        list[Literal["files", "screenView", "screenControl", "terminal", "agent"]],
        Field(title="Capabilities"),
    ]
    unavailable_capabilities: Annotated[
        list[UnavailableCapability],
        Field(alias="unavailableCapabilities", title="Unavailablecapabilities"),
    ]
    online: Annotated[bool, Field(title="Online")]
    last_seen_at: Annotated[AwareDatetime, Field(alias="lastSeenAt", title="Lastseenat")]
    created_at: Annotated[AwareDatetime, Field(alias="createdAt", title="Createdat")]


class DeviceHeartbeatContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class DeviceLeaveContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Empty
    result: Empty


class DevicePage(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    items: Annotated[list[Device], Field(title="Items")]
    next_cursor: Annotated[str | None, Field(alias="nextCursor", title="Nextcursor")]


class DeviceRegistration(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID | None, Field(alias="deviceId", title="Deviceid")] = None
    name: Annotated[str, Field(max_length=40, min_length=1, title="Name")]
    kind: Annotated[Literal["computer", "phone"], Field(title="DeviceKind")]
    platform: Annotated[str, Field(max_length=40, min_length=1, title="Platform")]
    capabilities: Annotated[
        list[Literal["files", "screenView", "screenControl", "terminal", "agent"]],
        Field(max_length=20, title="Capabilities"),
    ]
    unavailable_capabilities: Annotated[
        list[UnavailableCapability],
        Field(
            alias="unavailableCapabilities",
            max_length=20,
            title="Unavailablecapabilities",
            validate_default=True,
        ),
    ] = []
    reachable: Annotated[bool, Field(title="Reachable")] = True


class DeviceRemoveContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRemoval
    result: Empty


class DeviceRequest(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    device_id: Annotated[UUID, Field(alias="deviceId", title="Deviceid")]
    origin: RequestOrigin | None = None


class DeviceUpdateContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: Device
    result: Empty


class ErrorAcknowledgement(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    ok: Annotated[Literal[False], Field(title="Ok")]
    error: ErrorBody


class DevicePingContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRequest
    result: Empty


class DeviceRegisterContract(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    payload: DeviceRegistration
    result: Device


class SocketEvents(BaseModel):
    model_config = ConfigDict(
        populate_by_name=True,
    )
    account_sign_in: Annotated[AccountSignInContract, Field(alias="account:signIn")]
    session_revoke: Annotated[SessionRevokeContract, Field(alias="session:revoke")]
    device_ping: Annotated[DevicePingContract, Field(alias="device:ping")]
    device_update: Annotated[DeviceUpdateContract, Field(alias="device:update")]
    device_remove: Annotated[DeviceRemoveContract, Field(alias="device:remove")]
    device_register: Annotated[DeviceRegisterContract, Field(alias="device:register")]
    device_heartbeat: Annotated[DeviceHeartbeatContract, Field(alias="device:heartbeat")]
    device_leave: Annotated[DeviceLeaveContract, Field(alias="device:leave")]
    stream_close: Annotated[StreamCloseContract, Field(alias="stream:close")]
