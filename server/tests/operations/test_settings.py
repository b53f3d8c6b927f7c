import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from reachdeck_hub.cli import app
from reachdeck_hub.settings import DatabaseSettings, Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_database_url_is_taken_as_hosts_hand_it_out(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://me:p%40ss@db:6432/hub?sslmode=require")

    url = settings.get_engine_url()

    assert (url.drivername, url.password, dict(url.query)) == (
        "postgresql+psycopg",
        "p@ss",
        {"sslmode": "require"},
    )


@pytest.mark.parametrize("secret", ["short", "a" * 64, "changeme-0123456789-abcdefghijklmnop"])
def test_weak_secret_key_is_refused(secret):
    with pytest.raises(ValidationError, match="random characters"):
        Settings(database_url="postgresql:///hub", secret_key=secret)


def test_serve_names_the_setting_that_is_wrong_without_its_value():
    environment = {"DATABASE_URL": "postgresql:///hub", "SECRET_KEY": "hunter2"}

    result = CliRunner().invoke(app, ["serve"], env=environment)

    assert result.exit_code == 1
    assert result.output.startswith("SECRET_KEY: must be at least 32")
    assert "hunter2" not in result.output
