from lanyuan.app import Api


def find_arrays(node, schemas):
    if isinstance(node, list):
        for item in node:
            yield from find_arrays(item, schemas)
    elif isinstance(node, dict):
        if "$ref" in node:
            yield from find_arrays(schemas[node["$ref"].rpartition("/")[2]], schemas)
        if node.get("type") == "array":
            yield node
        yield from find_arrays(list(node.values()), schemas)


def test_every_list_in_a_request_has_a_maximum_length():
    """Without one, a 1 MB body becomes 500,000 validation errors and hundreds of megabytes."""
    document = Api().openapi()
    inputs = [
        [operation.get("requestBody"), operation.get("parameters")]
        for operations in document["paths"].values()
        for operation in operations.values()
    ]

    arrays = list(find_arrays(inputs, document["components"]["schemas"]))

    assert arrays
    assert [array for array in arrays if "maxItems" not in array] == []


async def test_many_unknown_members_are_one_error(staff_client):
    body = {f"member{index}": 1 for index in range(101)}

    response = await staff_client.post("/admin/series", json=body)

    assert response.json()["fields"] == {"body": "invalid"}
