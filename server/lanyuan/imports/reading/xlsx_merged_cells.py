"""Merged cells, which openpyxl's streaming mode reads as empty below their first row."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import IO
from xml.etree.ElementTree import iterparse

from openpyxl.worksheet.cell_range import CellRange
from openpyxl.xml.constants import SHEET_MAIN_NS

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.reading.columns import NumberedRow

CELL_TAG, FORMULA_TAG, VALUE_TAG, ROW_TAG, MERGE_TAG = (
    f"{{{SHEET_MAIN_NS}}}{name}" for name in ("c", "f", "v", "row", "mergeCell")
)


def read_merged_ranges(sheet_xml: IO[bytes]) -> list[CellRange]:
    """Return the merged ranges. Refuse a formula with no result, which also reads as empty."""
    merged_ranges = []
    # openpyxl has read the start of this XML with defusedxml, which refuses entity declarations.
    for _, element in iterparse(sheet_xml):
        if element.tag == MERGE_TAG:
            merged_ranges.append(CellRange(element.attrib["ref"]))
        elif element.tag == ROW_TAG:
            element.clear()
        elif element.tag == CELL_TAG and element.find(FORMULA_TAG) is not None:
            has_result = element.findtext(VALUE_TAG) or element.get("t") == "str"
            if not has_result:
                raise InvalidFileError(
                    f"the formula in {element.get('r')} has no stored result; "
                    "open the workbook in Excel or WPS and save it again"
                )
    return merged_ranges


def fill_merged_cells(
    rows: Iterable[NumberedRow], merged_ranges: Iterable[CellRange]
) -> Iterator[NumberedRow]:
    """Repeat the value of each merged range in every row that it covers."""
    ranges_by_first_row = defaultdict(list)
    for merged_range in merged_ranges:
        ranges_by_first_row[merged_range.min_row].append(merged_range)

    fills_by_index: dict[int, tuple[int, str]] = {}
    for row_number, cells in rows:
        for index, (last_row_number, value) in fills_by_index.items():
            if row_number <= last_row_number:
                cells[index] = value
        for merged_range in ranges_by_first_row.pop(row_number, ()):
            index = merged_range.min_col - 1
            if index < len(cells):
                fills_by_index[index] = (merged_range.max_row, cells[index])
        yield row_number, cells
