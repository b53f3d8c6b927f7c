import pytest
from jose import jwt
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import delete

from reachdeck_hub.auth.models import Session
from reachdeck_hub.maintenance import Maintenance
from tests.support.clients import PASSWORD
from tests.support.waiting import wait_until

NEW_PASSWORD = "another long password"


async def assert_signed_out(client):
    await client.receive("session:revoke")
    await wait_until(lambda: not client.socket.connected)
    assert (await client.http.get("/account")).json()["code"] == "unauthorized"


async def change_password(client, **proof):
    return await client.http.post("/account/password", json={"newPassword": NEW_PASSWORD, **proof})


async def test_logout_ends_the_session_and_its_socket(phone):
    await phone.http.post("/auth/logout")

    await assert_signed_out(phone)


async def test_logout_leaves_other_devices_signed_in(phone, computer):
    await phone.http.post("/auth/logout")

    assert (await computer.call("device:heartbeat"))["ok"]


async def test_deleting_a_device_signs_it_out(phone, computer):
    await computer.http.delete(f"/devices/{phone.id}")

    await assert_signed_out(phone)


async def test_changing_the_password_signs_out_only_the_other_devices(phone, computer):
    await change_password(phone, password=PASSWORD)

    await assert_signed_out(computer)
    assert (await phone.http.get("/account")).status_code == 200


async def test_password_can_be_changed_with_a_code(account, mailbox):
    await change_password(account, code=await account.get_code(mailbox))

    credentials = {"email": account.email, "password": NEW_PASSWORD}
    assert (await account.http.post("/auth/login", json=credentials)).status_code == 200


@pytest.mark.parametrize("path", ["/account/password", "/account/delete"])
@pytest.mark.parametrize(
    ("proof", "expected_code"),
    [
        ({}, "invalid_request"),
        ({"password": "wrong"}, "wrong_credentials"),
        ({"code": "000000"}, "wrong_credentials"),
    ],
)
async def test_account_changes_need_the_password_or_a_code(account, path, proof, expected_code):
    response = await account.http.post(path, json={"newPassword": NEW_PASSWORD, **proof})

    assert response.json()["code"] == expected_code


async def test_deleting_the_account_signs_out_every_device(phone, computer):
    await phone.http.post("/account/delete", json={"password": PASSWORD})

    await assert_signed_out(phone)
    await assert_signed_out(computer)


async def test_missed_revocation_is_caught_by_the_scheduled_check(hub, phone):
    async with hub.database.begin() as database:
        await database.execute(delete(Session).where(Session.device_id == phone.id))

    await Maintenance(hub).disconnect_revoked_sessions()

    await assert_signed_out(phone)


async def test_token_signed_with_another_key_is_refused(hub, clients, account):
    token = jwt.encode(jwt.get_unverified_claims(account.token), "another key", "HS256")

    response = await clients.create_client(hub.url, token).http.get("/account")

    assert response.status_code == 401


@pytest.mark.parametrize("token", [None, "not a token"])
async def test_socket_needs_a_valid_token(hub, clients, token):
    client = clients.create_client(hub.url, token)

    with pytest.raises(SocketConnectionError):
        await client.connect()

    assert client.refusal["data"]["code"] == "unauthorized"
