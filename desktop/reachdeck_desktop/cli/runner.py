"""Runs a command, and reports its errors as one line."""

from collections.abc import Coroutine, Iterator
from contextlib import contextmanager
from typing import TypeVar

import typer

from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.errors import ClientError

T = TypeVar("T")


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        print_line(error.message, is_error=True)
        raise typer.Exit(1) from error


def run_command(coroutine: Coroutine[object, object, T]) -> T:
    import asyncio

    with report_errors():
        return asyncio.run(coroutine)
