"""Every case succeeds for the owner, so a refusal in test_isolation.py is due to its sender."""

import pytest

from tests.contract import cases
from tests.contract.operations import BEARER_ROUTES, CLIENT_EVENTS
from tests.contract.requests import send_route_case


@pytest.mark.parametrize("route", BEARER_ROUTES)
async def test_route_case_is_valid_for_the_owner(route, ids, phone):
    case = cases.create_route_cases(ids)[route]

    response = await send_route_case(phone, route, case)

    assert (response.json()["code"] if response.is_error else None) == case.expected_error


@pytest.mark.parametrize("event", CLIENT_EVENTS)
async def test_event_case_is_valid_for_the_owner(event, ids, phone, computer):
    sender = computer if event in cases.create_host_events(ids) else phone

    acknowledgement = await sender.call(event, cases.create_event_cases(ids)[event])

    assert acknowledgement["ok"], acknowledgement
