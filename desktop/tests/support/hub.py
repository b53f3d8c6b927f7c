"""A real hub process on a throwaway database."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import psycopg
from yarl import URL

from tests.support.wait import TIMEOUT_SECONDS

SERVER_URL = URL(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres"))
SCRIPT_DIRECTORY = Path(sys.executable).parent


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def create_database():
    name = f"reachdeck_test_{secrets.token_hex(6)}"
    admin_url = SERVER_URL.with_path("postgres", keep_query=True)
    with psycopg.connect(str(admin_url), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield str(SERVER_URL.with_path(name, keep_query=True))
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


class HubProcess:
    """`stop` and `start` restart it on the same port and database."""

    def __init__(self, database_url, smtp_port):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._process = None
        self._environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "LOG_LEVEL": "warning",
        }

    def migrate(self):
        command = [SCRIPT_DIRECTORY / "reachdeck-hub", "migrate"]
        subprocess.run(command, env=self._environment, check=True)

    def start(self):
        command = [SCRIPT_DIRECTORY / "reachdeck-hub", "serve", "--port", str(self.port)]
        self._process = subprocess.Popen(command, env=self._environment)
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not self._is_listening():
            assert self._process.poll() is None, "the hub exited"
            assert time.monotonic() < deadline, "the hub did not start"
            time.sleep(0.05)

    def stop(self):
        self._process.terminate()
        self._process.wait()

    @contextmanager
    def suspend(self):
        """Leave the hub's sockets open, but unanswered."""
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)

    def _is_listening(self):
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", self.port)) == 0
