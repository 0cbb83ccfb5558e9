import csv
import io
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.core.csv_export import escape_formula, format_csv_rows, unescape_formula

cell_texts = st.text(alphabet="=+-@＝' \t\r\n\",;a兰1")


@pytest.mark.parametrize("text", ["=1+1", "+86", "-2", "@SUM(A1)", "＝1+1", " =1", "\t=1", "\r=1"])
def test_formula_is_prefixed_with_an_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "蝴蝶兰", "a=b", "'quoted'", "SO-2701-0001"])
def test_plain_text_is_unchanged(text):
    assert escape_formula(text) == text


def test_negative_number_stays_a_number():
    assert format_csv_rows([[Decimal("-12.50"), -3]]) == "-12.50,-3\r\n"


@given(st.lists(cell_texts, min_size=1))
def test_exported_row_parses_back_to_its_texts(texts):
    [row] = csv.reader(io.StringIO(format_csv_rows([texts]), newline=""))

    assert [unescape_formula(cell) for cell in row] == texts
