"""Fills an empty deployment as an operator does: through the CLI and the staff API."""

import secrets
from dataclasses import dataclass

from faults.client import RetryingClient
from faults.deployment import Deployment

PRICE_FEN = 1250
ARRIVAL_MONTH = "2199-03"


@dataclass(frozen=True)
class Grower:
    id: str
    token: str
    address_id: str


async def create_staff_token(deployment: Deployment, client: RetryingClient) -> str:
    credentials = {"account": "staff", "password": secrets.token_hex(8)}
    result = await deployment.run_cli(
        "create-staff", credentials["account"], "--password-stdin", stdin=credentials["password"]
    )
    result.check_returncode()
    return str((await client.send("POST", "/admin/login", body=credentials))["token"])


async def create_spec(client: RetryingClient, staff_token: str) -> str:
    async def create_record(path: str, **body: str) -> str:
        return str((await client.send("POST", path, token=staff_token, body=body))["id"])

    series_id = await create_record("/admin/series", name="Series")
    variety_id = await create_record("/admin/varieties", name="Variety", seriesId=series_id)
    return await create_record(
        "/admin/specs", varietyId=variety_id, size="2.5", stage="seedling", unit="plant"
    )


async def create_grower(
    client: RetryingClient, staff_token: str, spec_id: str, index: int
) -> Grower:
    credentials = {"account": f"grower{index}", "password": secrets.token_hex(8)}
    phone = f"139{index:08d}"
    profile = {
        "displayName": f"Grower {index}",
        "phone": phone,
        "managerName": "Manager",
        "managerPhone": phone,
        "managerEmail": "manager@example.com",
        "permissions": ["shop", "account"],
    }
    user = await client.send(
        "POST", "/admin/growers", token=staff_token, body={**credentials, **profile}
    )
    terms = {"priceFen": PRICE_FEN, "months": [ARRIVAL_MONTH]}
    binding_path = f"/admin/growers/{user['id']}/bindings/{spec_id}"
    await client.send("PUT", binding_path, token=staff_token, body=terms)
    token = (await client.send("POST", "/auth/login", body=credentials))["token"]
    details = {"contact": "Contact", "phone": phone, "region": "Region", "detail": "Gate 1"}
    address = await client.send("POST", "/addresses", token=token, body=details)
    return Grower(user["id"], token, address["id"])
