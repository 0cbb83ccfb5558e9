import pytest

TERMS = {"priceFen": 980, "months": ["2025-03"], "minQty": 100, "qtyMultiple": 50}


@pytest.fixture
async def binding_path(factory, grower):
    spec = await factory.create_spec()
    return f"/admin/growers/{grower.id}/bindings/{spec.id}"


@pytest.fixture
def list_bindings(staff_client, grower):
    async def fetch_items():
        return (await staff_client.get(f"/admin/growers/{grower.id}/bindings")).json()["items"]

    return fetch_items


async def test_binding_is_created_with_its_terms(staff_client, binding_path, list_bindings):
    await staff_client.put(binding_path, json=TERMS)

    [binding] = await list_bindings()
    assert binding.items() >= TERMS.items()


async def test_second_write_replaces_the_terms(staff_client, binding_path, list_bindings):
    await staff_client.put(binding_path, json=TERMS)
    await staff_client.put(binding_path, json={"priceFen": None, "months": []})

    [binding] = await list_bindings()
    assert (binding["priceFen"], binding["months"], binding["minQty"]) == (None, [], 1)


async def test_months_are_sorted_and_unique(staff_client, binding_path):
    body = TERMS | {"months": ["2025-05", "2025-03", "2025-05"]}

    response = await staff_client.put(binding_path, json=body)

    assert response.json()["months"] == ["2025-03", "2025-05"]


async def test_terms_that_no_quantity_satisfies_are_refused(staff_client, binding_path):
    body = TERMS | {"minQty": 70_000, "qtyMultiple": 60_000}

    response = await staff_client.put(binding_path, json=body)

    assert response.json()["fields"] == {"qtyMultiple": "tooLarge"}


async def test_unknown_spec_is_not_found(staff_client, grower):
    response = await staff_client.put(f"/admin/growers/{grower.id}/bindings/999999", json=TERMS)

    assert response.status_code == 404


async def test_deleted_binding_is_no_longer_listed(staff_client, binding_path, list_bindings):
    await staff_client.put(binding_path, json=TERMS)

    await staff_client.delete(binding_path)

    assert await list_bindings() == []
