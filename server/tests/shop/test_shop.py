import pytest

from lanyuan.catalogue.models import Size, Stage
from lanyuan.core.pagination import Page
from lanyuan.shop.schemas import ShopItem


async def list_spec_ids(client, **query):
    response = await client.get("/shop", params=query)
    return [int(item["specId"]) for item in response.json()["items"]]


async def test_item_has_the_growers_terms(factory, grower, grower_client):
    series = await factory.create_series(name="Grand")
    variety = await factory.create_variety(series, name="红韵", image_ids=["a" * 32, "b" * 32])
    spec = await factory.create_spec(variety)
    await factory.create_binding(grower, spec, min_qty=200, qty_multiple=50)
    await factory.create_binding(await factory.create_grower(), spec, price_fen=1)

    response = await grower_client.get("/shop")

    assert response.json()["items"] == [
        {
            "specId": str(spec.id),
            "varietyId": str(variety.id),
            "varietyName": "红韵",
            "seriesId": str(series.id),
            "seriesName": "Grand",
            "thumbnailUrl": f"/media/{'a' * 32}-thumbnail.webp",
            "size": "2.5",
            "stage": "seedling",
            "unit": "plant",
            "priceFen": 1250,
            "months": ["2025-03", "2025-04"],
            "minQty": 200,
            "qtyMultiple": 50,
        }
    ]


async def test_database_renders_an_item_as_the_schema_does(factory, grower, grower_client):
    variety = await factory.create_variety(name='"Quoted" \\ 红韵\n🌸')
    await factory.create_binding(grower, await factory.create_spec(variety), months=[])

    page = (await grower_client.get("/shop")).json()

    assert page == Page[ShopItem].model_validate(page).model_dump(mode="json")
    assert page["items"][0]["varietyName"] == variety.name


async def test_spec_without_a_quote_is_listed(factory, grower, grower_client):
    await factory.create_binding(grower, price_fen=None)

    (item,) = (await grower_client.get("/shop")).json()["items"]

    assert item["priceFen"] is None


async def test_month_ends_at_midnight_in_shanghai(factory, grower, connect, clock):
    await factory.create_binding(grower, months=["2025-02", "2025-01", "2024-12"])
    clock.time = clock.time.replace(day=31, hour=15, minute=59)
    client = connect(await factory.sign_in(grower))

    before = (await client.get("/shop")).json()["items"][0]["months"]
    clock.advance(minutes=1)
    after = (await client.get("/shop")).json()["items"][0]["months"]

    assert (before, after) == (["2025-01", "2025-02"], ["2025-02"])


async def test_filtering_by_a_past_month_matches_nothing(factory, grower, grower_client):
    await factory.create_binding(grower, months=["2024-12", "2025-03"])

    assert await list_spec_ids(grower_client, month="2024-12") == []


@pytest.mark.parametrize(
    "query",
    [
        lambda variety, spec: {"seriesId": variety.series_id},
        lambda variety, spec: {"varietyId": variety.id},
        lambda variety, spec: {"specId": [spec.id, 999_999]},
        lambda variety, spec: {"size": "3.5"},
        lambda variety, spec: {"stage": "mature"},
        lambda variety, spec: {"month": "2025-09"},
        lambda variety, spec: {"q": " ｉｎｋ "},
        lambda variety, spec: {"q": "紫斑"},
        lambda variety, spec: {"q": "%"},
        lambda variety, spec: {"q": "紫色 DROP"},
        lambda variety, spec: {"q": "（大花）"},
    ],
)
async def test_filter_selects_the_matching_spec(factory, grower, grower_client, query):
    await factory.create_binding(grower)
    variety = await factory.create_variety(name="Ink Drop 100%（大花）", colour="白底紫斑")
    spec = await factory.create_spec(variety, size=Size.LARGE, stage=Stage.MATURE)
    await factory.create_binding(grower, spec, months=["2025-09"])

    assert await list_spec_ids(grower_client, **query(variety, spec)) == [spec.id]


async def test_pages_list_each_spec_once_grouped_by_variety(factory, grower, grower_client):
    varieties = [await factory.create_variety() for _ in range(2)]
    specs = [
        await factory.create_spec(variety, size=size) for size in Size for variety in varieties
    ]
    for spec in specs:
        await factory.create_binding(grower, spec)

    first = (await grower_client.get("/shop", params={"limit": 4})).json()
    second = (await grower_client.get("/shop", params={"cursor": first["nextCursor"]})).json()

    listed_ids = [int(item["specId"]) for item in first["items"] + second["items"]]
    assert listed_ids == [spec.id for spec in specs[::2] + specs[1::2]]
    assert second["nextCursor"] is None


async def test_quoting_more_than_fifty_specs_is_422(grower_client):
    response = await grower_client.get("/shop", params={"specId": list(range(1, 52))})

    assert response.json()["fields"] == {"specId": "tooLong"}


async def test_filters_describe_only_the_growers_bindings(factory, grower, grower_client):
    series = await factory.create_series(name="Snow")
    for months in (["2024-12", "2025-04"], ["2025-03", "2025-04"]):
        spec = await factory.create_spec(await factory.create_variety(series))
        await factory.create_binding(grower, spec, months=months)
    await factory.create_binding(await factory.create_grower(), months=["2025-08"])

    response = await grower_client.get("/shop/filters")

    assert response.json() == {
        "series": [{"id": str(series.id), "name": "Snow"}],
        "months": ["2025-03", "2025-04"],
        "totalCount": 2,
    }
