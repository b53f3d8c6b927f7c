"""The Reachdeck hub: accounts, presence and the relay between one account's devices."""

from importlib.metadata import version

HUB_VERSION = version("reachdeck-hub")
PROTOCOL_VERSION = 1
