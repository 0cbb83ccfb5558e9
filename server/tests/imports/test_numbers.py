import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.imports.parsing.numbers import parse_digit_text, parse_fen, parse_integer

amounts_fen = st.integers(min_value=0, max_value=10**12)


@pytest.mark.parametrize(
    ("text", "expected_fen"),
    [
        ("19.99", 1999),
        ("12.5", 1250),
        (".5", 50),
        ("¥1,250.00", 125000),
        ("￥ １，２５０．００", 125000),
        ("1,250", 125000),
        ("12.5元", 1250),
        ("RMB 8", 800),
        ("12,50", 1250),
        ("1.250,00", 125000),
        ("1\u00a0250.00", 125000),
    ],
)
def test_amount_is_parsed_into_fen(text, expected_fen):
    assert parse_fen(text) == expected_fen


@pytest.mark.parametrize(
    "text", ["¥", "1.250", "12.345", "0,500", "-5", "$5", "1e3", "1,2,3", "12 5", "NaN", "5%"]
)
def test_ambiguous_or_malformed_amount_is_refused(text):
    with pytest.raises(ValueError, match="expected an amount in yuan"):
        parse_fen(text)


@given(amounts_fen, st.sampled_from(["{}.{:02}", "¥{:,}.{:02}", "{},{:02}", "{:,}.{:02} 元"]))
def test_formatted_amount_parses_back(amount_fen, template):
    assert parse_fen(template.format(*divmod(amount_fen, 100))) == amount_fen


@given(st.integers(min_value=0, max_value=10**9), st.sampled_from(["{}", "{:,}", "{}.0"]))
def test_formatted_integer_parses_back(value, template):
    assert parse_integer(template.format(value)) == value


@pytest.mark.parametrize("text", ["1.5", "1.000", "1,00", "50,0", "-1", "ten"])
def test_fraction_is_not_an_integer(text):
    with pytest.raises(ValueError, match="whole number"):
        parse_integer(text)


@pytest.mark.parametrize("text", ["1.23E+15", "1.23457e+11", "1E+15", "1.38E10"])
def test_rounded_digits_are_refused(text):
    with pytest.raises(ValueError, match="has rounded"):
        parse_digit_text(text)


def test_code_with_the_letter_e_is_kept():
    assert parse_digit_text("2E3456789234") == "2E3456789234"


def test_phone_stored_as_a_number_loses_its_decimals():
    assert parse_digit_text("13800138000.0") == "13800138000"
