from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from lanyuan.core.clock import add_months, get_month
from lanyuan.core.fields import Id, Month, Name, Phone

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")

mobile_numbers = st.from_regex(r"1[3-9][0-9]{9}", fullmatch=True)
months = st.from_regex(r"2[1-8][0-9]{2}-(0[1-9]|1[0-2])", fullmatch=True)


@given(
    number=mobile_numbers,
    prefix=st.sampled_from(["", "+86", "＋86 ", "0086-"]),
    separator=st.sampled_from(["", " ", "-", "\u3000", "\u202d"]),
    is_full_width=st.booleans(),
)
def test_phone_as_people_type_it_is_normalised(number, prefix, separator, is_full_width):
    text = prefix + separator.join([number[:3], number[3:7], number[7:]])
    if is_full_width:
        text = text.translate(FULL_WIDTH_DIGITS)

    assert TypeAdapter(Phone).validate_python(text) == number


@pytest.mark.parametrize("text", ["12800000000", "1380000000", "138000000000", "138٠0000000"])
def test_other_numbers_are_refused(text):
    with pytest.raises(ValidationError, match="invalidPhone"):
        TypeAdapter(Phone).validate_python(text)


@given(st.integers(1, 10**18 - 1))
def test_id_is_a_json_string_that_round_trips(value):
    adapter = TypeAdapter(Id)

    assert adapter.dump_json(value) == f'"{value}"'.encode()
    assert adapter.validate_json(adapter.dump_json(value)) == value


@given(st.text(max_size=20), st.sampled_from(["\x00", "\ud800", "\udfff"]))
def test_text_that_postgresql_cannot_store_is_refused(text, character):
    with pytest.raises(ValidationError):
        TypeAdapter(Name).validate_python(text + character)


@pytest.mark.parametrize("text", ["2025-13", "2025-3", "2025-03\n", "２０２５-03"])
def test_malformed_month_is_refused(text):
    with pytest.raises(ValidationError, match="invalidMonth"):
        TypeAdapter(Month).validate_python(text)


@given(months, st.integers(-240, 240))
def test_adding_months_is_reversible_and_keeps_text_order(month, count):
    result = add_months(month, count)

    assert add_months(result, -count) == month
    assert (result > month) == (count > 0)


def test_month_follows_shanghai_time():
    assert get_month(datetime(2025, 2, 28, 16, 30, tzinfo=UTC)) == "2025-03"
