"""Calls every route of the OpenAPI file as each kind of caller."""

import json
import re

import pytest

from dev.databases import SERVER_DIRECTORY
from lanyuan.users.models import Permission
from tests.access.rules import RULES, get_rule
from tests.back_office.support import BackOffice, read_body

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
PATH_PARAMETER = re.compile(r"\{(\w+)\}")
REQUIRED_QUERY_VALUES = {"month": "2025-01"}


def list_routes(*audiences):
    return [
        route for route in OPERATIONS if (rule := get_rule(route)) and rule.audience in audiences
    ]


OWNED_ROUTES = [route for route in list_routes("grower") if PATH_PARAMETER.search(route)]
PERMISSION_ROUTES = [route for route in list_routes("grower") if get_rule(route).permission]
COLLECTION_ROUTES = [
    route
    for route in list_routes("grower")
    if route.startswith("GET") and route not in OWNED_ROUTES
]


async def call_route(client, route, ids=None):
    """Without `ids`, every path parameter is 1."""
    method, template = route.split()
    path = PATH_PARAMETER.sub(lambda match: str(ids[match[1]]) if ids else "1", template)
    query = {
        parameter["name"]: REQUIRED_QUERY_VALUES.get(parameter["name"], "")
        for parameter in OPERATIONS[route].get("parameters", [])
        if parameter["in"] == "query" and parameter["required"]
    }
    return await client.request(method, path, params=query, json=get_rule(route).body)


async def collect_statuses(client, routes, ids=None):
    return {route: (await call_route(client, route, ids)).status_code for route in routes}


async def create_records(staff_client, factory, grower, grower_client):
    """Give `grower` one record of each kind, and return their ids by path parameter."""
    production = await BackOffice(staff_client, factory, grower).create_growing_production()
    request = await factory.create_request(grower)
    await factory.create_binding(grower)
    notifications = read_body(await grower_client.get("/notifications"))
    return {
        "address_id": request.address_id,
        "request_id": request.id,
        "order_id": production["orderId"],
        "production_order_id": production["id"],
        "notification_id": notifications["items"][0]["id"],
    }


@pytest.fixture
async def owned_ids(staff_client, factory, grower, grower_client):
    return await create_records(staff_client, factory, grower, grower_client)


@pytest.fixture
def connect_new_grower(connect, factory):
    async def open_client(**columns):
        return connect(await factory.sign_in(await factory.create_grower(**columns)))

    return open_client


def test_every_route_has_a_rule():
    assert [route for route in OPERATIONS if get_rule(route) is None] == []


def test_every_rule_has_a_route():
    assert [route for route in RULES if route not in OPERATIONS] == []


async def test_visitor_reaches_public_routes(client):
    statuses = await collect_statuses(client, list_routes("visitor"))

    assert [route for route, status in statuses.items() if status in (401, 403)] == []


async def test_visitor_is_refused_everywhere_else(client):
    routes = list_routes("grower", "staff")

    assert await collect_statuses(client, routes) == dict.fromkeys(routes, 401)


async def test_grower_is_refused_on_staff_routes(grower_client):
    routes = list_routes("staff")

    assert await collect_statuses(grower_client, routes) == dict.fromkeys(routes, 401)


async def test_staff_are_refused_on_grower_routes(staff_client):
    routes = list_routes("grower")

    assert await collect_statuses(staff_client, routes) == dict.fromkeys(routes, 401)


async def test_grower_without_app_access_is_refused(connect_new_grower):
    client = await connect_new_grower(app_access=False)
    routes = list_routes("grower")

    # Signing out needs only a valid token.
    routes = [route for route in routes if route != "POST /auth/logout"]

    assert await collect_statuses(client, routes) == dict.fromkeys(routes, 403)


async def test_grower_with_every_other_permission_is_refused(connect_new_grower):
    statuses = {}
    for route in PERMISSION_ROUTES:
        permissions = list(set(Permission) - {get_rule(route).permission})
        client = await connect_new_grower(permissions=permissions)
        statuses |= await collect_statuses(client, [route])

    assert statuses == dict.fromkeys(PERMISSION_ROUTES, 403)


async def test_grower_needs_no_permission_beyond_the_rule(connect_new_grower):
    statuses = {}
    for route in list_routes("grower"):
        permission = get_rule(route).permission
        client = await connect_new_grower(permissions=[permission] if permission else [])
        statuses |= await collect_statuses(client, [route])

    assert [route for route, status in statuses.items() if status in (401, 403)] == []


async def test_owner_reaches_their_records(grower_client, owned_ids):
    statuses = await collect_statuses(grower_client, OWNED_ROUTES, owned_ids)

    assert [route for route, status in statuses.items() if status >= 300] == []


async def test_records_of_another_grower_are_not_found(connect_new_grower, owned_ids):
    statuses = await collect_statuses(await connect_new_grower(), OWNED_ROUTES, owned_ids)

    assert statuses == dict.fromkeys(OWNED_ROUTES, 404)


async def test_records_of_another_grower_change_no_response(
    connect_new_grower, staff_client, factory, grower, grower_client
):
    client = await connect_new_grower()

    async def read_collections():
        responses = {route: await call_route(client, route) for route in COLLECTION_ROUTES}
        return {route: response.raise_for_status().text for route, response in responses.items()}

    expected = await read_collections()
    await create_records(staff_client, factory, grower, grower_client)

    assert await read_collections() == expected
