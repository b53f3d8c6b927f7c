"""The settings file that the computer's owner edits."""

from collections.abc import Mapping
from pathlib import Path
from typing import TypeVar

import tomlkit
from pydantic import BaseModel, ConfigDict, ValidationError
from tomlkit.exceptions import TOMLKitError

from reachdeck_desktop.errors import ClientError
from reachdeck_desktop.storage import get_config_directory, write_private_file

SectionT = TypeVar("SectionT", bound=BaseModel)

SECTION_NAMES = ("capabilities", "agent")
SETTINGS_TEMPLATE = """\
# Reachdeck settings. A running `reachdeck serve` applies changes within a few seconds.

# Set a capability to false, and no other device can use it on this computer.
[capabilities]
files = true
screen_view = true
screen_control = true
terminal = true
agent = true
"""


class SettingsError(ClientError):
    """The settings file cannot be read, or holds an invalid value."""

    def __init__(self, problem: str) -> None:
        super().__init__(f"Fix {get_settings_path()}: {problem}")


class CapabilitySwitches(BaseModel):
    # A misspelled switch must not leave its capability on unnoticed.
    model_config = ConfigDict(extra="forbid")

    files: bool = True
    screen_view: bool = True
    screen_control: bool = True
    terminal: bool = True
    agent: bool = True


class Settings(BaseModel):
    """The whole file. Each feature validates its own table with `read_section`."""

    model_config = ConfigDict(extra="allow")

    capabilities: CapabilitySwitches = CapabilitySwitches()

    def read_section(self, name: str, model: type[SectionT]) -> SectionT:
        """Return the table `name` as `model`. A missing table is treated as an empty one."""
        return _validate(model, (self.model_extra or {}).get(name, {}), prefix=(name,))


def get_settings_path() -> Path:
    return get_config_directory() / "settings.toml"


def load_settings() -> Settings:
    values = _read_document().unwrap()
    for name, value in values.items():
        if not isinstance(value, dict):
            raise SettingsError(f"{name} must be under a heading such as [capabilities]")
        if name not in SECTION_NAMES:
            raise SettingsError(f"[{name}] is not one of {', '.join(SECTION_NAMES)}")
    return _validate(Settings, values)


def create_settings_file() -> None:
    """Write the template, unless the file exists."""
    if not get_settings_path().exists():
        write_private_file(get_settings_path(), SETTINGS_TEMPLATE)


def write_section(name: str, values: Mapping[str, object]) -> None:
    """Replace the table `name`, keeping the rest of the file and its comments."""
    document = _read_document()
    document[name] = {key: value for key, value in values.items() if value is not None}
    write_private_file(get_settings_path(), tomlkit.dumps(document))


def _read_document() -> tomlkit.TOMLDocument:
    try:
        # Windows editors may add a byte order mark.
        return tomlkit.parse(get_settings_path().read_text(encoding="utf-8-sig"))
    except FileNotFoundError:
        return tomlkit.parse(SETTINGS_TEMPLATE)
    except (OSError, UnicodeDecodeError, TOMLKitError) as error:
        raise SettingsError(str(error)) from error


def _validate(model: type[SectionT], values: object, prefix: tuple[str, ...] = ()) -> SectionT:
    try:
        return model.model_validate(values)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, (*prefix, *first_error["loc"])))
        raise SettingsError(f"{location}: {first_error['msg']}") from error
