"""Path resolution, and the rule for which reads need approval."""

import os
from dataclasses import dataclass
from pathlib import Path

# macOS and Windows hide these by attribute instead of by a leading dot.
_HIDDEN_HOME_DIRECTORIES = {"library", "appdata"}


@dataclass(frozen=True)
class Workspace:
    """Every directory is a real path, free of symbolic links."""

    working_directory: Path
    home_directory: Path
    # Holds the hub token and the model key, wherever it is.
    config_directory: Path

    def resolve_path(self, path: str) -> Path:
        """Returns the real path, so that a link or `..` cannot disguise its target."""
        if Path(path).parts[:1] == ("~",):
            path = f"{self.home_directory}{path[1:]}"
        return Path(os.path.realpath(self.working_directory / path))

    def format_path(self, path: Path) -> str:
        if path.is_relative_to(self.home_directory):
            return str("~" / path.relative_to(self.home_directory))
        return str(path)

    def is_private(self, path: Path) -> bool:
        # Case is folded because macOS opens a path in any letter case.
        folded_path = Path(str(path).casefold())
        folded_home = str(self.home_directory).casefold()
        if folded_path.is_relative_to(str(self.config_directory).casefold()):
            return True
        if not folded_path.is_relative_to(folded_home):
            return False
        parts = folded_path.relative_to(folded_home).parts
        has_dot_name = any(part.startswith(".") for part in parts)
        return has_dot_name or not _HIDDEN_HOME_DIRECTORIES.isdisjoint(parts[:1])

    def needs_read_approval(self, path: Path) -> bool:
        return not path.is_relative_to(self.working_directory) or self.is_private(path)
