"""The environment of a terminal's shell."""

import sys
from collections.abc import Mapping
from uuid import UUID

# The client's own settings, secrets among them.
CLIENT_PREFIX = "REACHDECK_"
# These describe the terminal in which the client was started.
PARENT_TERMINAL_VARIABLES = {"COLUMNS", "LINES", "STY", "TERMCAP", "TMUX", "TMUX_PANE", "NO_COLOR"}
UTF8_LOCALE = "en_US.UTF-8" if sys.platform == "darwin" else "C.UTF-8"


def create_shell_environment(
    client_environment: Mapping[str, str], terminal_id: UUID
) -> dict[str, str]:
    environment = {
        name: value
        for name, value in client_environment.items()
        if not name.upper().startswith(CLIENT_PREFIX) and name not in PARENT_TERMINAL_VARIABLES
    }
    environment.update(
        TERM="xterm-256color",
        COLORTERM="truecolor",
        # White on black, for programs that pick a theme without asking the terminal.
        COLORFGBG="15;0",
        TERM_PROGRAM="Reachdeck",
        TERM_SESSION_ID=str(terminal_id),
    )
    locale_variable = next(
        (name for name in ("LC_ALL", "LC_CTYPE") if environment.get(name)), "LANG"
    )
    if "utf8" not in environment.get(locale_variable, "").lower().replace("-", ""):
        environment[locale_variable] = UTF8_LOCALE
    return environment
