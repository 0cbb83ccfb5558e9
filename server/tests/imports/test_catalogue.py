import pytest
from sqlalchemy import select

from lanyuan.catalogue.models import Spec, Variety
from tests.imports.support import get_locations

HEADER = "series,variety,size,stage,unit,colour\n"


async def test_rows_of_one_variety_create_it_once(tables):
    await tables.import_content(
        "catalogue", HEADER + "A,Swan,1.7,flask,瓶,\nA,Swan,2.5,种苗,株,White"
    )

    assert await tables.load_records(select(Variety.colour)) == ["White"]
    assert await tables.load_records(select(Spec.unit).order_by(Spec.id)) == ["瓶", "株"]


async def test_changed_cells_update_the_stored_records(tables):
    await tables.import_content("catalogue", HEADER + "A,Swan,1.7,flask,flask,White")

    summary = await tables.import_content("catalogue", HEADER + "A,Swan,1.7,flask,jar,Ivory")

    assert summary.updated_count == 1
    assert await tables.load_records(select(Variety.colour)) == ["Ivory"]
    assert await tables.load_records(select(Spec.unit)) == ["jar"]


async def test_empty_cell_keeps_the_stored_value(tables, factory):
    await factory.create_variety(name="Swan", colour="White")

    await tables.import_content("catalogue", HEADER + "A,Swan,1.7,flask,flask,")

    assert await tables.load_records(select(Variety.colour)) == ["White"]


async def test_name_in_another_case_is_the_same_variety(tables, factory):
    await factory.create_variety(name="White Swan")

    await tables.import_content("catalogue", HEADER + "A,white  ＳＷＡＮ,1.7,flask,flask,")

    assert await tables.load_records(select(Variety.name)) == ["White Swan"]


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        ("B,Swan,2.5,flask,flask,White", "series"),
        ("A,Swan,2.5,flask,flask,Red", "colour"),
        ("A,Swan,1.7,flask,jar,White", "unit"),
        ("Prepared by,Li,,,,", "size"),
        ("A,,2.5,flask,flask,", "variety"),
        ("A,Swan,2.5,,flask,", "stage"),
        ("A,Swan,2.5,flask,,", "unit"),
        (f"A,{'x' * 101},2.5,flask,flask,", "variety"),
    ],
)
async def test_contradictory_or_incomplete_row_is_reported(tables, row, expected_column):
    issues = await tables.get_issues("catalogue", f"{HEADER}A,Swan,1.7,flask,flask,White\n{row}")

    assert get_locations(issues) == [(3, expected_column)]
