import pytest
from sqlalchemy import select

from lanyuan.imports.tables import bindings
from lanyuan.shop.models import Binding
from tests.imports.support import get_locations

HEADER = "account,variety,size,stage,price,months\n"


@pytest.fixture
async def anna(factory):
    return await factory.create_grower(account="anna")


@pytest.fixture(autouse=True)
async def spec(factory, anna):
    return await factory.create_spec(await factory.create_variety(name="Swan"))


async def test_imported_price_reaches_the_shop(tables, connect, factory, anna):
    await tables.import_content(
        "bindings", HEADER + 'Anna,Swan,2.5",seedling,19.99,2027/3 2027年4月'
    )

    [item] = (await connect(await factory.sign_in(anna)).get("/shop")).json()["items"]
    assert (item["priceFen"], item["months"]) == (1999, ["2027-03", "2027-04"])


async def test_empty_price_and_months_withdraw_the_quote(tables, factory, anna, spec):
    await factory.create_binding(anna, spec)

    await tables.import_content("bindings", HEADER + "anna,Swan,2.5,seedling,,")

    [binding] = await tables.load_records(select(Binding))
    assert (binding.price_fen, binding.months) == (None, [])


async def test_price_list_without_quantity_columns_keeps_them(tables, factory, anna, spec):
    await factory.create_binding(anna, spec, min_qty=200, qty_multiple=50)

    await tables.import_content("bindings", HEADER + "anna,Swan,2.5,seedling,8,2027-03")

    [binding] = await tables.load_records(select(Binding))
    assert (binding.price_fen, binding.min_qty, binding.qty_multiple) == (800, 200, 50)


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        ("bo,Swan,2.5,seedling,8,2027-03", "account"),
        ("anna,Duck,2.5,seedling,8,2027-03", "variety"),
        ("anna,Swan,3.5,seedling,8,2027-03", "size"),
        ("anna,Swan,2.5,seedling,100000.01,2027-03", "price"),
        ("anna,Swan,2.5,seedling,9,2027-03", "price"),
    ],
)
async def test_error_in_a_later_batch_stores_nothing(tables, monkeypatch, row, expected_column):
    monkeypatch.setattr(bindings, "BATCH_SIZE", 1)

    issues = await tables.get_issues("bindings", f"{HEADER}anna,Swan,2.5,seedling,8,2027-03\n{row}")

    assert get_locations(issues) == [(3, expected_column)]
    assert await tables.load_records(select(Binding)) == []


async def test_rules_of_the_staff_api_apply(tables):
    content = "account,variety,size,stage,price,months,起订量\nanna,Swan,2.5,seedling,8,,0"

    assert get_locations(await tables.get_issues("bindings", content)) == [(2, "起订量")]


@pytest.mark.parametrize(
    "header",
    [
        "单价（分）",
        "单价（元/百株）",
        "单价（元/盘）",
        "单价[港币]",
        "price (USD/plant)",
        "price $",
    ],
)
async def test_price_in_another_unit_is_refused(tables, header):
    content = f"account,variety,size,stage,months,{header}\nanna,Swan,2.5,seedling,,8"

    assert get_locations(await tables.get_issues("bindings", content)) == [(1, header)]


@pytest.mark.parametrize("header", ["起订量（盘）", "minimum (thousands)", "订货倍数（盘）"])
async def test_quantity_in_another_unit_is_refused(tables, header):
    content = f"account,variety,size,stage,price,months,{header}\nanna,Swan,2.5,seedling,8,,2"

    assert get_locations(await tables.get_issues("bindings", content)) == [(1, header)]


@pytest.mark.parametrize(
    "headers",
    [
        "单价（元/株）,起订量（株）,每盘数量（株/盘）",
        "单价【￥，必填】,起订量（选填）,每盘数量",
        "Price (CNY per plant),Minimum (plants),Tray (plants per tray)",
    ],
)
async def test_hints_that_name_the_expected_unit_are_ignored(tables, headers):
    content = f"account,variety,size,stage,months,{headers}\nanna,Swan,2.5,seedling,,8,200,50"

    await tables.import_content("bindings", content)

    [binding] = await tables.load_records(select(Binding))
    assert (binding.price_fen, binding.min_qty, binding.qty_multiple) == (800, 200, 50)


async def test_report_stops_at_the_issue_limit(tables):
    issues = await tables.get_issues("bindings", HEADER + "bo,Swan,2.5,seedling,8,\n" * 1500)

    assert len(issues) == 1000
