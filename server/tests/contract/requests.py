import json
from urllib.parse import quote, urlencode


def encode_parameter(value):
    return str(value).encode(errors="surrogatepass")


async def send_route_case(client, route, case):
    method, path = route.split()
    path = path.format(**{key: quote(encode_parameter(value)) for key, value in case.path.items()})
    query = urlencode({key: encode_parameter(value) for key, value in case.query.items()})
    return await client.http.request(
        method,
        f"{path}?{query}",
        content=None if case.body is None else json.dumps(case.body),
        headers={"Content-Type": "application/json"},
    )
