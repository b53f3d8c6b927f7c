from reachdeck_desktop.generated.models import ScreenOpen, ScreenOpened


async def test_computer_is_refused(account, cli):
    await account.sign_in_computer("Laptop")

    result = await cli.run("view", "Laptop")

    assert result.exit_code == 1
    assert "is a computer" in result.stderr


async def test_phone_that_does_not_share_is_refused(account, cli):
    await account.sign_in_computer()
    await account.connect_device("Phone")

    result = await cli.run("view", "Phone")

    assert result.exit_code == 1
    assert len(result.stderr.splitlines()) == 1


async def test_missing_display_is_explained(account, cli):
    await account.sign_in_computer()
    phone = await account.connect_device("Phone", capabilities=["screenView"])
    opened = ScreenOpened(displays=[], display_id="app")
    phone.connection.on_request("screen:open", ScreenOpen, lambda _: opened)

    result = await cli.run("view", "Phone")

    assert result.exit_code == 1
    assert "needs a display" in result.stderr
