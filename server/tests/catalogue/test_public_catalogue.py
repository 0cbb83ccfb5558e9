import pytest

from lanyuan.catalogue.models import Size, Stage

IMAGE_IDS = ["a" * 32, "b" * 32]


def get_names(response):
    return [item["name"] for item in response.json()["items"]]


async def test_series_are_sorted_and_count_their_varieties(client, factory):
    last = await factory.create_series(name="Snow", sort=2)
    await factory.create_series(name="Carnival", sort=1)
    await factory.create_variety(last)
    await factory.create_variety(last)
    items = (await client.get("/series")).json()["items"]
    assert [(item["name"], item["varietyCount"]) for item in items] == [
        ("Carnival", 0),
        ("Snow", 2),
    ]


async def test_series_without_a_cover_shows_its_first_picture(client, factory):
    series = await factory.create_series()
    await factory.create_variety(series)
    await factory.create_variety(series, image_ids=IMAGE_IDS)
    (item,) = (await client.get("/series")).json()["items"]
    assert item["coverUrl"] == f"/media/{IMAGE_IDS[0]}-thumbnail.webp"


async def test_series_varieties_are_paged(client, factory):
    series = await factory.create_series()
    await factory.create_variety(name="In another series")
    for name in "ABC":
        await factory.create_variety(series, name=name)
    path = f"/series/{series.id}/varieties"
    first = await client.get(path, params={"limit": 2})
    second = await client.get(path, params={"limit": 2, "cursor": first.json()["nextCursor"]})
    assert (get_names(first), get_names(second)) == (["A", "B"], ["C"])


@pytest.mark.parametrize("path", ["/series/999999/varieties", "/varieties/999999", "/varieties/x"])
async def test_unknown_id_is_not_found(client, path):
    assert (await client.get(path)).status_code == 404


async def test_variety_has_its_images_and_specs_and_no_price(client, factory, grower):
    series = await factory.create_series(name="Grand")
    variety = await factory.create_variety(
        series, name="Crimson", image_ids=IMAGE_IDS, colour="Magenta", cultivation_notes="Warm."
    )
    spec = await factory.create_spec(variety, size=Size.LARGE, stage=Stage.MATURE)
    await factory.create_binding(grower, spec)
    assert (await client.get(f"/varieties/{variety.id}")).json() == {
        "id": str(variety.id),
        "seriesId": str(series.id),
        "seriesName": "Grand",
        "name": "Crimson",
        "colour": "Magenta",
        "patented": False,
        "thumbnailUrl": f"/media/{IMAGE_IDS[0]}-thumbnail.webp",
        "images": [f"/media/{image_id}.jpg" for image_id in IMAGE_IDS],
        "description": "",
        "cultivationNotes": "Warm.",
        "specs": [
            {
                "id": str(spec.id),
                "varietyId": str(variety.id),
                "size": "3.5",
                "stage": "mature",
                "unit": "plant",
            }
        ],
    }


async def test_variety_without_specs_loads(client, factory):
    variety = await factory.create_variety()
    assert (await client.get(f"/varieties/{variety.id}")).json()["specs"] == []


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("ink", ["Ink Drop"]),
        ("ＩＮＫ", ["Ink Drop"]),
        ("blotch white", ["Ink Drop"]),
        ("黛", ["粉黛"]),
        ("红色", ["粉黛"]),
        ("粉花，红唇", ["粉黛"]),
        ("%", []),
        ("", ["Ink Drop", "粉黛"]),
    ],
)
async def test_search_matches_name_or_colour(client, factory, search, expected):
    await factory.create_variety(name="Ink Drop", colour="White, wine blotch")
    await factory.create_variety(name="粉黛", colour="粉花，红唇")
    assert get_names(await client.get("/varieties", params={"search": search})) == expected


async def test_matching_etag_gets_304(client):
    etag = (await client.get("/series")).headers["etag"]
    response = await client.get("/series", headers={"If-None-Match": etag})
    assert (response.status_code, response.content) == (304, b"")


async def test_repeated_read_runs_no_statement(client, statements):
    await client.get("/series")
    statements.clear()
    response = await client.get("/series")
    assert (response.status_code, statements) == (200, [])


async def test_staff_change_shows_at_once(client, staff_client):
    etag = (await client.get("/series")).headers["etag"]
    await staff_client.post("/admin/series", json={"name": "Snow"})
    assert get_names(await client.get("/series", headers={"If-None-Match": etag})) == ["Snow"]
