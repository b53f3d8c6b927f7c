import asyncio
import socket

import pytest
from sqlalchemy import select, update

from reachdeck_hub.auth.models import EmailCode
from reachdeck_hub.database import get_current_time
from tests.support.clients import PASSWORD, create_email
from tests.support.server import run_hub


@pytest.fixture
async def confirmed_account(account, mailbox):
    await account.http.post("/account/confirm", json={"code": await account.get_code(mailbox)})
    return account


async def verify_code(account, code, **fields):
    body = {"email": account.email, "code": code, **fields}
    return await account.http.post("/auth/code/verify", json=body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_code_entered_while_signed_in_confirms_the_address(confirmed_account):
    assert (await confirmed_account.http.get("/account")).json()["emailConfirmed"]


async def test_code_signs_in(confirmed_account, mailbox):
    response = await verify_code(confirmed_account, await confirmed_account.get_code(mailbox))

    assert response.json()["user"]["id"] == confirmed_account.id


async def test_code_may_be_typed_with_spaces(confirmed_account, mailbox):
    code = await confirmed_account.get_code(mailbox)

    assert (await verify_code(confirmed_account, f" {code[:3]} {code[3:]}")).status_code == 200


async def test_code_works_once_even_in_parallel(confirmed_account, mailbox):
    code = await confirmed_account.get_code(mailbox)

    responses = await asyncio.gather(*(verify_code(confirmed_account, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_is_stored_hashed(hub, account, mailbox):
    code = await account.get_code(mailbox)

    async with hub.database.begin() as database:
        stored = await database.scalar(select(EmailCode).where(EmailCode.user_id == account.id))

    assert code not in stored.code_hash


async def test_expired_code_is_refused(hub, confirmed_account, mailbox):
    code = await confirmed_account.get_code(mailbox)
    async with hub.database.begin() as database:
        await database.execute(update(EmailCode).values(expires_at=get_current_time()))

    assert (await verify_code(confirmed_account, code)).status_code == 401


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_gets_five_tries(confirmed_account, mailbox, wrong_count, expected_status):
    code = await confirmed_account.get_code(mailbox)
    for _ in range(wrong_count):
        await verify_code(confirmed_account, get_wrong_code(code))

    assert (await verify_code(confirmed_account, code)).status_code == expected_status


async def test_address_gets_ten_wrong_codes_a_day(confirmed_account, mailbox):
    for _ in range(10):
        await verify_code(confirmed_account, "000000")

    response = await verify_code(confirmed_account, await confirmed_account.get_code(mailbox))

    assert response.status_code == 429


async def test_code_request_does_not_reveal_whether_the_account_exists(anonymous, account):
    known = await anonymous.http.post("/auth/code/request", json={"email": account.email})
    unknown = await anonymous.http.post("/auth/code/request", json={"email": create_email()})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_unconfirmed_account_must_choose_before_it_gets_a_token(account, mailbox):
    response = await verify_code(account, await account.get_code(mailbox))

    assert (response.status_code, response.json()["code"]) == (409, "password_choice_required")


async def test_choosing_the_password_changes_nothing(account, computer, mailbox):
    code = await account.get_code(mailbox)
    await verify_code(account, code)

    response = await verify_code(account, code, password=PASSWORD)

    assert response.json()["user"]["hasPassword"]
    assert (await computer.http.get("/account")).status_code == 200


async def test_wrong_password_in_the_choice_keeps_the_code(account, mailbox):
    code = await account.get_code(mailbox)

    assert (await verify_code(account, code, password="wrong")).status_code == 401
    assert (await verify_code(account, code, password=PASSWORD)).status_code == 200


async def test_going_on_without_the_password_revokes_it_and_the_other_sessions(
    account, computer, mailbox
):
    await verify_code(account, await account.get_code(mailbox), discardPassword=True)

    await computer.receive("session:revoke")
    credentials = {"email": account.email, "password": PASSWORD}
    assert (await account.http.post("/auth/login", json=credentials)).status_code == 401


async def test_going_on_without_the_password_keeps_the_devices(
    hub, clients, account, computer, mailbox
):
    response = await verify_code(account, await account.get_code(mailbox), discardPassword=True)

    owner = clients.create_client(hub.url, response.json()["token"])
    assert [item["id"] for item in (await owner.http.get("/devices")).json()["items"]] == [
        computer.id
    ]


@pytest.fixture(params=["not configured", "down"])
async def client_without_smtp(request, database_url, clients):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        settings = {"smtp_host": "127.0.0.1", "smtp_port": closed_port.getsockname()[1]}
        async with run_hub(database_url, **(settings if request.param == "down" else {})) as hub:
            yield clients.create_client(hub.url)


async def test_codes_are_reported_unavailable_without_smtp(client_without_smtp, account):
    body = {"email": account.email}
    response = await client_without_smtp.http.post("/auth/code/request", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "codes_unavailable")


async def test_password_signs_in_without_smtp(client_without_smtp, account):
    body = {"email": account.email, "password": PASSWORD}

    assert (await client_without_smtp.http.post("/auth/login", json=body)).status_code == 200
