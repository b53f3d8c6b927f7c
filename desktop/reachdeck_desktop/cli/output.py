"""Prints text from other devices without letting it control the terminal."""

import unicodedata
from collections.abc import Iterable, Sequence

import typer

# Control characters, lone surrogates, and the line and paragraph separators.
ESCAPED_CATEGORIES = frozenset({"Cc", "Cs", "Zl", "Zp"})
BIDIRECTIONAL_CONTROLS = frozenset(
    "\u061c\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069"
)


def escape_text(text: str, *, keep_layout: bool = False) -> str:
    """Show control characters as escapes. `keep_layout` leaves newlines and tabs as they are."""
    if text.isprintable():
        return text
    kept_characters = "\n\t" if keep_layout else ""
    return "".join(
        character.encode("unicode_escape").decode()
        if _is_control(character) and character not in kept_characters
        else character
        for character in text
    )


def print_line(text: str = "", *, keep_layout: bool = False, is_error: bool = False) -> None:
    typer.echo(escape_text(text, keep_layout=keep_layout), err=is_error)


def print_table(headers: Sequence[str] | None, rows: Iterable[Sequence[str]]) -> None:
    """Print aligned columns. Cells are never cut or wrapped, so the output can be searched."""
    from rich.cells import cell_len

    lines = [[escape_text(cell) for cell in row] for row in rows]
    if headers:
        lines.insert(0, [header.upper() for header in headers])
    widths = [max(map(cell_len, column)) for column in zip(*lines, strict=True)]

    def format_line(line: list[str]) -> str:
        cells = (
            cell + " " * (width - cell_len(cell)) for cell, width in zip(line, widths, strict=True)
        )
        return "  ".join(cells).rstrip() + "\n"

    typer.echo("".join(map(format_line, lines)), nl=False)


def _is_control(character: str) -> bool:
    return (
        unicodedata.category(character) in ESCAPED_CATEGORIES or character in BIDIRECTIONAL_CONTROLS
    )
