"""Generates calls from the OpenAPI file, and sends each to the production API as every role."""

import os
import re
from uuid import uuid4

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import select

from dev.databases import (
    SERVER_DIRECTORY,
    build_database_url,
    create_database,
    drop_database,
    migrate_database,
)
from dev.demo import load_demo_data
from dev.processes import build_environment, build_settings, run_server
from lanyuan.core.clock import SystemClock
from lanyuan.core.context import create_context
from lanyuan.users.models import User
from tests.factories import Factory

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
PHASES = os.environ.get("FUZZ_PHASES", "fuzzing").split(",")
DEMO_ID_COUNT = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "max-redirects": 0,
        "generation": {"with-security-parameters": False},
        "phases": {
            name: {"enabled": name in PHASES} for name in ("examples", "coverage", "fuzzing")
        },
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


def map_to_demo_ids(value, name=""):
    """A random id is almost always a 404. All but the longest become ids that exist."""
    if isinstance(value, dict):
        return {key: map_to_demo_ids(member, key) for key, member in value.items()}
    if isinstance(value, list):
        return [map_to_demo_ids(item, name) for item in value]
    if name.endswith(("_id", "Id")) and re.fullmatch("[1-9][0-9]{0,16}", str(value)):
        return str(int(value) % DEMO_ID_COUNT + 1)
    return value


@pytest.fixture(scope="module")
async def demo_context(tmp_path_factory):
    database_url = build_database_url(f"lanyuan_test_{uuid4().hex[:12]}")
    settings = build_settings(database_url, tmp_path_factory.mktemp("uploads"))
    context = create_context(settings, SystemClock(), bcrypt_rounds=4)
    create_database(settings.database_url)
    try:
        migrate_database(settings.database_url)
        await load_demo_data(context)
        yield context
    finally:
        await context.database.close()
        drop_database(settings.database_url)


@pytest.fixture(scope="module")
def api_url(demo_context, tmp_path_factory):
    environment = build_environment(demo_context.settings)
    log_path = tmp_path_factory.mktemp("fuzzing") / "api.log"
    with run_server(environment=environment, log_path=log_path) as server:
        yield server.url


@pytest.fixture(scope="module")
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.fixture(scope="module")
async def accounts(demo_context):
    """The demo grower with a history, one without permissions, and staff."""
    factory = Factory(demo_context)
    async with demo_context.database.autocommit() as session:
        grower = await session.scalar(select(User).order_by(User.id).limit(1))
    return [grower, await factory.create_grower(permissions=[]), await factory.create_staff()]


@pytest.fixture
async def role_headers(demo_context, accounts):
    """New sessions for each operation, because some operations sign out."""
    factory = Factory(demo_context)
    return [{}, *[await factory.sign_in(account) for account in accounts]]


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    suppress_health_check=list(hypothesis.HealthCheck),
    derandomize=False,
)
def test_response_is_declared_and_no_server_error(case, api_url, http_session, role_headers):
    case.path_parameters = map_to_demo_ids(case.path_parameters)
    case.query = map_to_demo_ids(case.query)
    case.body = map_to_demo_ids(case.body)

    for headers in role_headers:
        case.call_and_validate(
            base_url=api_url, session=http_session, headers=headers, checks=CHECKS
        )
