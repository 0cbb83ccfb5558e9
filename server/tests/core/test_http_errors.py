import asyncio
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from lanyuan.app import MAX_JSON_BYTES, Api, create_app
from lanyuan.core.database import Database
from lanyuan.core.dependencies import Transaction

JSON_HEADERS = {"Content-Type": "application/json"}


async def stream_spaces(byte_count):
    for _ in range(byte_count // 1024):
        yield b" " * 1024


@pytest.mark.parametrize("build_content", [bytes, stream_spaces], ids=["declared", "chunked"])
async def test_oversized_body_is_413_and_names_the_limit(client, build_content):
    content = build_content(MAX_JSON_BYTES + 1024)

    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert str(MAX_JSON_BYTES) in response.json()["message"]


async def test_deeply_nested_body_is_422_and_names_the_cause(client):
    content = b"[" * 400_000 + b"]" * 400_000

    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert "nesting" in response.json()["message"]


@pytest.mark.parametrize("content", [b"", b"{", b"\xff\xfe\xfd", b"9" * 5000])
async def test_unparsable_body_is_422(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/nothing", "notFound"), ("/auth/login", "methodNotAllowed")]
)
async def test_routing_error_has_the_error_body(client, path, expected_code):
    assert (await client.get(path)).json()["code"] == expected_code


async def test_private_response_is_not_stored(grower_client):
    assert (await grower_client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_crash_reports_only_the_request_id(app, client):
    @app.get("/crash")
    async def crash():
        raise RuntimeError("private")

    response = await client.get("/crash")

    assert response.json() == {
        "code": "internalError",
        "message": f"Request {response.headers['X-Request-Id']} failed.",
    }


async def test_failed_commit_is_not_acknowledged(app, client):
    @app.post("/deferred-violation")
    async def violate_at_commit(session: Transaction):
        await session.execute(text("CREATE TEMP TABLE pair (id int UNIQUE INITIALLY DEFERRED)"))
        await session.execute(text("INSERT INTO pair VALUES (1), (1)"))

    assert (await client.post("/deferred-violation")).status_code == 409


async def test_unreachable_database_is_503_while_the_process_is_live(context, tmp_path):
    database = Database(f"postgresql:///missing?host={tmp_path}", pool_size=2)
    transport = ASGITransport(create_app(replace(context, database=database)))

    async with AsyncClient(transport=transport, base_url="http://api") as client:
        responses = await asyncio.gather(*(client.get("/health/ready") for _ in range(10)))
        liveness = await client.get("/health/ping")

    assert {response.json()["code"] for response in responses} == {"serviceUnavailable"}
    assert liveness.status_code == 204


async def test_connection_that_the_server_closed_is_replaced(client, database):
    async with database.autocommit() as session:
        process_id = await session.scalar(text("SELECT pg_backend_pid()"))
    async with database.transaction() as session:
        await session.execute(text(f"SELECT pg_terminate_backend({process_id}, 5000)"))

    statuses = {(await client.get("/health/ready")).status_code for _ in range(6)}

    assert statuses == {204}


def test_operation_ids_are_unique():
    paths = Api().openapi()["paths"]
    ids = [operation["operationId"] for path in paths.values() for operation in path.values()]

    assert len(ids) == len(set(ids))
