from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.imports.parsing.dates import parse_date, parse_months

dates = st.dates(min_value=date(2000, 1, 1), max_value=date(2068, 12, 31))
month_templates = st.sampled_from(
    [
        "{0:%Y-%m}",
        "{0.year}/{0.month}",
        "{0.year}年{0.month}月",
        "{0.year} 年 {0.month} 月",
        "{0:%Y.%m}",
        "{0:%Y%m}",
        "{0:%b-%y}",
        "{0:%B %Y}",
        "{0.year}/{0.month}/1",
        "{0:%Y-%m}-01 00:00:00",
        "{0.month}/1/{0.year}",
        "01.{0:%m.%Y}",
        "{0.year}年{0.month}月1日",
    ]
)
date_templates = st.sampled_from(
    [
        "{0:%Y-%m-%d}",
        "{0.year}/{0.month}/{0.day}",
        "{0.year}/{0.month}/{0.day} 0:00",
        "{0.year}年{0.month}月{0.day}日",
        "{0.year} 年 {0.month} 月 {0.day} 日",
        "{0:%Y%m%d}",
        "{0:%d-%b-%Y}",
        "{0:%B} {0.day}, {0.year}",
    ]
)


@given(
    st.lists(st.tuples(dates, month_templates)),
    st.sampled_from([" ", ",", ", ", ";", "；", "，", "、", "|", "\n"]),
)
def test_list_of_months_parses_back(months, separator):
    text = separator.join(template.format(month) for month, template in months)

    assert list(parse_months(text)) == sorted({f"{month:%Y-%m}" for month, _ in months})


@pytest.mark.parametrize(
    "text", ["3月", "2027-13", "27-Mar", "2027-03-27", "2027-03~2027-05", "2027年3月、4月"]
)
def test_text_that_is_not_a_month_is_refused(text):
    with pytest.raises(ValueError, match="expected months"):
        parse_months(text)


def test_october_stored_as_a_number_is_not_read_as_january():
    with pytest.raises(ValueError, match="January, or October"):
        parse_months("2027.1")


@given(dates, date_templates)
def test_formatted_date_parses_back(value, template):
    assert parse_date(template.format(value)) == value


@given(dates, st.sampled_from(["%d/%m/%Y", "%m/%d/%Y", "%d.%m.%Y", "%d/%m/%y", "%y-%m-%d"]))
def test_date_without_a_leading_year_is_never_misread(value, date_format):
    with suppress(ValueError):
        assert parse_date(value.strftime(date_format)) == value


def test_ambiguous_date_names_the_cause():
    with pytest.raises(ValueError, match="day and month are ambiguous"):
        parse_date("01/02/2027")


def test_month_written_as_its_first_day_in_words_is_read():
    assert parse_months("1 Oct 2027, 1 Nov 2027") == ("2027-10", "2027-11")


def test_day_number_names_the_cause():
    with pytest.raises(ValueError, match="format the cell as a date"):
        parse_date("46447")
