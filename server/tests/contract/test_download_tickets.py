"""The one route that takes a ticket in place of the bearer token."""


async def get_download_url(client, ids):
    return (await client.request("files:get", {"deviceId": ids.computer, "path": "/file"}))["url"]


async def test_download_works_with_its_ticket_alone(ids, phone, anonymous):
    assert (await anonymous.http.get(await get_download_url(phone, ids))).content == b"x"


async def test_download_refuses_a_missing_ticket(phone):
    assert (await phone.http.get("/files/download")).is_client_error


async def test_download_refuses_the_ticket_of_a_revoked_session(ids, phone, anonymous):
    url = await get_download_url(phone, ids)
    await phone.http.post("/auth/logout")

    assert (await anonymous.http.get(url)).json()["code"] == "unauthorized"


async def test_download_refuses_a_session_token_as_its_ticket(phone):
    response = await phone.http.get("/files/download", params={"ticket": phone.token})

    assert response.is_client_error
