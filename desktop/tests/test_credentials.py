from uuid import uuid4

import keyring
import pytest
from keyring.backend import KeyringBackend
from keyring.backends import fail

from reachdeck_desktop import credentials
from reachdeck_desktop.credentials import Account, NotSignedInError
from reachdeck_desktop.errors import ClientError

ACCOUNT = Account(
    hub_url="https://hub.example.com", email="me@example.com", device_id=uuid4(), device_name="Mac"
)


class MemoryKeyring(KeyringBackend):
    priority = 0

    def __init__(self):
        self.passwords = {}

    def get_password(self, service, username):
        return self.passwords.get((service, username))

    def set_password(self, service, username, password):
        self.passwords[service, username] = password

    def delete_password(self, service, username):
        self.passwords.pop((service, username), None)


@pytest.fixture(autouse=True)
def use_default_location(config_directory, monkeypatch):
    monkeypatch.delenv("REACHDECK_CONFIG_DIR")
    monkeypatch.setattr(credentials, "get_config_directory", lambda: config_directory)


def test_token_goes_to_the_keyring_and_to_no_file(config_directory):
    keyring.set_keyring(MemoryKeyring())

    credentials.save_credentials(ACCOUNT, "secret")

    assert credentials.load_credentials() == (ACCOUNT, "secret")
    assert all("secret" not in path.read_text() for path in config_directory.iterdir())


def test_computer_without_a_keyring_keeps_its_token():
    keyring.set_keyring(fail.Keyring())

    credentials.save_credentials(ACCOUNT, "secret")

    assert credentials.load_credentials() == (ACCOUNT, "secret")


@pytest.mark.parametrize("backend_class", [MemoryKeyring, fail.Keyring])
def test_deleted_token_is_gone(backend_class):
    keyring.set_keyring(backend_class())
    credentials.save_credentials(ACCOUNT, "secret")

    credentials.delete_token()

    with pytest.raises(NotSignedInError):
        credentials.load_credentials()


def test_deleted_token_is_removed_from_the_keyring():
    desktop_keyring = MemoryKeyring()
    keyring.set_keyring(desktop_keyring)
    credentials.save_credentials(ACCOUNT, "secret")

    credentials.delete_token()

    assert desktop_keyring.passwords == {}


def test_shell_without_the_keyring_is_told_where_the_token_is():
    keyring.set_keyring(MemoryKeyring())
    credentials.save_credentials(ACCOUNT, "secret")
    keyring.set_keyring(fail.Keyring())

    with pytest.raises(ClientError, match="can't reach the system keyring"):
        credentials.load_credentials()


def test_sign_out_without_the_keyring_does_not_restore_its_older_token():
    desktop_keyring = MemoryKeyring()
    keyring.set_keyring(desktop_keyring)
    credentials.save_credentials(ACCOUNT, "token of the first hub")
    keyring.set_keyring(fail.Keyring())
    credentials.save_credentials(ACCOUNT, "token of the second hub")

    credentials.delete_token()

    keyring.set_keyring(desktop_keyring)
    with pytest.raises(NotSignedInError):
        credentials.load_credentials()
