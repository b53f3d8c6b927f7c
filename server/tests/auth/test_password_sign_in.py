import asyncio

import pytest
from sqlalchemy import select

from reachdeck_hub.auth.attempts import get_client_network
from reachdeck_hub.auth.models import User
from tests.support.clients import PASSWORD, create_email
from tests.support.server import run_hub


async def log_in(client, email, password=PASSWORD, headers=None, **fields):
    body = {"email": email, "password": password, **fields}
    return await client.http.post("/auth/login", json=body, headers=headers)


async def sign_up(client, email, password=PASSWORD):
    return await client.http.post("/auth/signup", json={"email": email, "password": password})


async def test_sign_up_gives_a_working_token(account):
    response = await account.http.get("/account")

    assert response.json()["email"] == account.email


async def test_password_is_stored_as_argon2(hub, account):
    async with hub.database.begin() as database:
        stored = await database.scalar(select(User.password_hash).where(User.id == account.id))

    assert stored.startswith("$argon2id$")


async def test_email_with_spaces_and_capitals_is_the_same_account(anonymous, account):
    response = await log_in(anonymous, f" {account.email.upper()} ")

    assert response.json()["user"]["id"] == account.id


async def test_password_matches_however_its_accents_are_composed(anonymous):
    email = create_email()
    await sign_up(anonymous, email, "caf\u00e9 au lait")

    assert (await log_in(anonymous, email, "cafe\u0301 au lait")).status_code == 200


async def test_second_sign_up_with_an_address_is_refused(anonymous, account):
    response = await sign_up(anonymous, account.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("email", "password"), [("not an address", PASSWORD), ("a@example.com", "2short")]
)
async def test_invalid_sign_up_is_refused_without_repeating_the_password(
    anonymous, email, password
):
    response = await sign_up(anonymous, email, password)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert password not in response.text


async def test_sign_up_can_be_closed(database_url, clients):
    async with run_hub(database_url, signup_enabled=False) as closed_hub:
        response = await sign_up(clients.create_client(closed_hub.url), create_email())

    assert (response.status_code, response.json()["code"]) == (403, "signup_closed")


async def test_wrong_password_and_unknown_address_look_the_same(anonymous, account):
    wrong_password = await log_in(anonymous, account.email, "wrong")
    unknown_address = await log_in(anonymous, create_email())

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()


async def test_correct_password_is_refused_after_ten_failures(anonymous, account):
    for _ in range(10):
        await log_in(anonymous, account.email, "wrong")

    assert (await log_in(anonymous, account.email)).status_code == 429


async def test_parallel_guesses_get_only_ten_tries(anonymous, account):
    responses = await asyncio.gather(*(log_in(anonymous, account.email, "x") for _ in range(30)))

    assert [response.status_code for response in responses].count(401) == 10


async def test_successful_sign_ins_are_not_counted(anonymous, account):
    statuses = {(await log_in(anonymous, account.email)).status_code for _ in range(12)}

    assert statuses == {200}


async def test_untrusted_forwarded_address_does_not_escape_the_client_limit(anonymous):
    for index in range(100):
        await log_in(anonymous, create_email(), headers={"X-Forwarded-For": f"192.0.2.{index}"})

    assert (await log_in(anonymous, create_email())).status_code == 429


async def test_client_address_comes_from_a_trusted_proxy(database_url, mailbox, clients, account):
    async with run_hub(database_url, trusted_proxies="127.0.0.1", **mailbox.settings) as proxied:
        client = clients.create_client(proxied.url)
        await log_in(client, account.email, headers={"X-Forwarded-For": "192.0.2.7"})

        assert "192.0.2.7" in await mailbox.take_message(account.email, "New sign-in")


def test_ipv6_client_is_counted_by_its_prefix():
    assert get_client_network("2001:db8::1") == get_client_network("2001:db8::ffff")


async def test_sign_in_is_announced_by_email(anonymous, account, mailbox):
    await log_in(anonymous, account.email, deviceName="Work laptop")

    assert "Work laptop" in await mailbox.take_message(account.email, "New sign-in")


async def test_sign_in_is_announced_on_the_other_devices(anonymous, account, phone):
    await log_in(anonymous, account.email, deviceName="Work laptop")

    assert (await phone.receive("account:signIn"))["deviceName"] == "Work laptop"
