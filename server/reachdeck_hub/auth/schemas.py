import unicodedata
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from reachdeck_hub.devices.schemas import DeviceName
from reachdeck_hub.schemas import WireModel


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise ValueError("must be an email address") from error
    return address.normalized.lower()


def normalize_password(value: str) -> str:
    """Keyboards differ in how they compose accents, and the password must match on all of them."""
    return unicodedata.normalize("NFKC", value)


def remove_code_separators(value: object) -> object:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1, max_length=256), AfterValidator(normalize_password)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=256), AfterValidator(normalize_password)
]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)]


class SignupRequest(WireModel):
    email: Email
    password: NewPassword


class LoginRequest(WireModel):
    """`deviceName` is what the announcement of this sign-in calls the device."""

    email: Email
    password: Password
    device_name: DeviceName | None = None


class CodeRequest(WireModel):
    email: Email


class CodeVerification(WireModel):
    """An unconfirmed account is refused with `password_choice_required`, and the code stays valid.

    Send it again with `password`, which changes nothing, or with `discardPassword`, which revokes
    the password and every other session.
    """

    email: Email
    code: Code
    password: Password | None = None
    discard_password: bool = False
    device_name: DeviceName | None = None


class Account(WireModel):
    id: UUID
    email: str
    email_confirmed: bool
    has_password: bool
    created_at: datetime


class SignInResult(WireModel):
    token: str
    user: Account


class EmailConfirmation(WireModel):
    code: Code


class IdentityProof(WireModel):
    """The current password or an emailed code."""

    password: Password | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def require_one_proof(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise ValueError("send either password or code")
        return self


class PasswordChange(IdentityProof):
    new_password: NewPassword


class SignInNotice(WireModel):
    device_name: str | None
    at: datetime
