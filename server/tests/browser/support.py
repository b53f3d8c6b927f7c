async def list_field(client, path, field, **params):
    response = await client.http.get(path, params=params)
    return [item[field] for item in response.raise_for_status().json()["items"]]


async def list_field_by_pages(client, path, field, **params):
    values, cursor = [], ""
    while cursor is not None:
        response = await client.http.get(path, params={"limit": 2, "cursor": cursor, **params})
        values += [item[field] for item in response.json()["items"]]
        cursor = response.json()["nextCursor"]
    return values


def build_url(name):
    return f"https://example.com/{name}"
