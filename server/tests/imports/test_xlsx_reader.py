from datetime import datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.parsing.dates import parse_months
from lanyuan.imports.parsing.numbers import parse_digit_text, parse_fen
from lanyuan.imports.reading.columns import Column
from tests.imports.support import build_workbook, open_rows, replace_member, save_workbook

HEADER = ["code", "price", "months"]
COLUMNS = (
    Column("code", "code", "编号", parse_digit_text, is_value_required=True),
    Column("price", "price", "单价", parse_fen),
    Column("months", "months", "月份", parse_months),
)


def read_column(workbook, field):
    return [row.values[field] for row in open_rows(save_workbook(workbook), COLUMNS)]


@given(st.lists(st.integers(min_value=0, max_value=10_000_000), max_size=20))
def test_price_stored_as_a_float_is_exact(prices_fen):
    workbook = build_workbook([HEADER, *(["a", price_fen * 0.01] for price_fen in prices_fen)])

    assert read_column(workbook, "price") == prices_fen


def test_month_stored_as_a_date_is_read():
    workbook = build_workbook([HEADER, ["a", 1, datetime.fromisoformat("2027-03-01")]])

    assert read_column(workbook, "months") == [("2027-03",)]


def test_phone_stored_as_a_number_is_read():
    assert read_column(build_workbook([HEADER, [13800138000]]), "code") == ["13800138000"]


def test_leading_zeros_of_a_number_format_are_kept():
    workbook = build_workbook([HEADER, [123]])
    workbook.active["A2"].number_format = "000000"

    assert read_column(workbook, "code") == ["000123"]


def test_number_beyond_excel_precision_is_refused():
    rows = open_rows(save_workbook(build_workbook([HEADER, [1234567890123450]])), COLUMNS)

    assert list(rows) == []
    assert "has rounded" in rows.issues[0].message


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook([["Price list"], HEADER, ["a", 5], ["b"], ["c"]])
    workbook.active.merge_cells("A1:C1")
    workbook.active.merge_cells("B3:B4")

    assert read_column(workbook, "price") == [500, 500, None]


def test_table_is_found_behind_a_cover_sheet():
    workbook = build_workbook([HEADER, ["a"]])
    workbook.create_sheet("Cover", 0).append(["Read me"])

    assert read_column(workbook, "code") == ["a"]


def test_two_sheets_with_the_table_are_ambiguous():
    workbook = build_workbook([HEADER, ["a"]])
    workbook.create_sheet("April").append(HEADER)

    with pytest.raises(InvalidFileError, match="Sheet, April"):
        read_column(workbook, "code")


def test_formula_without_a_result_is_not_read_as_empty():
    with pytest.raises(InvalidFileError, match="formula in B2"):
        read_column(build_workbook([HEADER, ["a", "=2*3"]]), "price")


@pytest.mark.parametrize(
    ("sheet_xml", "expected_message"),
    [
        (b"<a>" * 5_000_001, "over 5,000,000 XML tags"),
        (b"<worksheet", "not a readable XLSX"),
        (b'<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', "not a readable XLSX"),
    ],
    ids=["tags", "truncated", "entity"],
)
def test_damaged_workbook_is_refused(sheet_xml, expected_message):
    content = save_workbook(build_workbook([HEADER]))

    with pytest.raises(InvalidFileError, match=expected_message):
        open_rows(replace_member(content, "xl/worksheets/sheet1.xml", sheet_xml), COLUMNS)


def test_workbook_that_decompresses_past_the_limit_is_refused():
    content = save_workbook(build_workbook([HEADER]))

    with pytest.raises(InvalidFileError, match="decompresses to"):
        open_rows(replace_member(content, "xl/styles.xml", bytes(100_000_000)), COLUMNS)
