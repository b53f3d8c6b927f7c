"""The account that this computer is signed in to, and its token."""

import contextlib
import os
from pathlib import Path
from uuid import UUID

import keyring
from keyring.errors import KeyringError, NoKeyringError
from pydantic import BaseModel, ValidationError

from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.storage import (
    CONFIG_DIRECTORY_VARIABLE,
    get_config_directory,
    write_private_file,
)

KEYRING_SERVICE = "Reachdeck"
KEYRING_USERNAME = "session-token"


class Account(BaseModel):
    """Outlives a sign-out, so that the next sign-in keeps the same device record."""

    hub_url: str
    email: str
    device_id: UUID
    device_name: str


class NotSignedInError(ClientError):
    def __init__(self) -> None:
        super().__init__("This computer isn't signed in. Run `reachdeck login` first.")


def load_account() -> Account | None:
    try:
        return Account.model_validate_json(_get_account_path().read_bytes())
    except (FileNotFoundError, ValidationError):
        return None


def load_credentials() -> tuple[Account, str]:
    """Return the account and its token, or raise `NotSignedInError`."""
    account = load_account()
    token = _load_token() if account else None
    if account is None or token is None:
        raise NotSignedInError
    return account, token


def save_credentials(account: Account, token: str) -> None:
    # The previous token goes first, so that it can never be sent to a different hub.
    delete_token()
    write_private_file(_get_account_path(), account.model_dump_json(indent=2))
    if _is_keyring_enabled():
        # A headless computer has no keyring, and falls through to the file.
        with contextlib.suppress(KeyringError):
            keyring.set_password(KEYRING_SERVICE, KEYRING_USERNAME, token)
            _get_token_path().unlink()
            return
    write_private_file(_get_token_path(), token)


def delete_token() -> None:
    _get_token_path().unlink(missing_ok=True)
    if _is_keyring_enabled():
        # An empty file means signed out, even if an unreachable keyring still holds a token.
        write_private_file(_get_token_path(), "")
        with contextlib.suppress(KeyringError):
            keyring.delete_password(KEYRING_SERVICE, KEYRING_USERNAME)


def _load_token() -> str | None:
    with contextlib.suppress(FileNotFoundError):
        return _get_token_path().read_text(encoding="utf-8") or None
    if not _is_keyring_enabled():
        return None
    try:
        return keyring.get_password(KEYRING_SERVICE, KEYRING_USERNAME)
    except NoKeyringError as error:
        raise ClientError(
            "This shell can't reach the system keyring, which may hold the sign-in. "
            "Run the command on the desktop, or run `reachdeck login` here."
        ) from error
    except KeyringError as error:
        raise ClientError("The system keyring is locked. Unlock it and try again.") from error


def _is_keyring_enabled() -> bool:
    """A directory named by REACHDECK_CONFIG_DIR holds all of its state, the token included."""
    return not os.environ.get(CONFIG_DIRECTORY_VARIABLE)


def _get_account_path() -> Path:
    return get_config_directory() / "account.json"


def _get_token_path() -> Path:
    return get_config_directory() / "token"
