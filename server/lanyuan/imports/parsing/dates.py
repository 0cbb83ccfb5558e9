"""Parsers for date and month cells. A form with two readings is refused, never guessed."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime

TIME_OF_DAY = re.compile(r"[T ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M)?", re.IGNORECASE)
DATE_FORMATS = (
    "%Y/%m/%d",
    "%Y年%m月%d日",
    "%Y年%m月%d号",
    "%d/%m/%Y",
    "%m/%d/%Y",
    "%d/%b/%Y",
    "%d/%b/%y",
    "%d/%B/%Y",
    "%b/%d/%Y",
    "%B/%d/%Y",
)
# `%b/%y` is `Mar-27`, which Excel writes to a CSV file after `2027-03` was typed.
MONTH_FORMATS = ("%Y/%m", "%Y年%m月", "%Y年%m月份", "%m/%Y", "%b/%y", "%b/%Y", "%B/%Y")
# A space separates two months, except after the lone day of `1 Oct 2027`.
MONTH_SEPARATOR = re.compile(
    r"[,;、|\n]+|(?<=[\d月日份])(?<!^1)(?<!^01)(?<![ ,;]1)\s+|(?<=月)(?=\d{4})"
)
SUPPORTED_YEARS = range(1970, 2200)


def parse_date(text: str) -> date:
    """Parse a date such as `2027-03-15`, `2027/3/15` or `2027年3月15日`."""
    readings = _find_readings(_normalize_date_text(text), DATE_FORMATS)
    if len(readings) > 1:
        raise ValueError("the day and month are ambiguous; write the year first, as in 2027-03-15")
    if not readings:
        raise ValueError("expected a date, such as 2027-03-15")
    return readings.pop()


def parse_months(text: str) -> tuple[str, ...]:
    """Parse a list of months into sorted, distinct `YYYY-MM` values."""
    items = MONTH_SEPARATOR.split(_normalize_date_text(text))
    return tuple(sorted({_parse_month(item.strip()) for item in items if item.strip()}))


def _parse_month(text: str) -> str:
    if re.fullmatch(r"\d{4}\.1", text):
        raise ValueError(
            f"{text} is January, or October stored as a number; write 2027-01 or 2027-10"
        )
    # A spreadsheet turns a month into its first day. Any other day was not typed as a month.
    readings = {
        reading
        for reading in _find_readings(text, MONTH_FORMATS + DATE_FORMATS)
        if reading.day == 1
    }
    if len(readings) != 1:
        raise ValueError("expected months with their years, such as 2027-03, 2027/4 or 2027年5月")
    return f"{readings.pop():%Y-%m}"


def _normalize_date_text(text: str) -> str:
    normalized = TIME_OF_DAY.sub("", unicodedata.normalize("NFKC", text))
    return re.sub(r" ?([年/-]) ?| (?=[月日号])|(?<=月) (?=\d\d? ?[日号])", r"\1", normalized)


def _find_readings(text: str, formats: tuple[str, ...]) -> set[date]:
    if re.fullmatch(r"\d{5}", text):
        raise ValueError("this is a spreadsheet's day number; format the cell as a date")
    compact = re.fullmatch(r"(\d{4})(\d\d)(\d\d)?", text)
    parts = filter(None, compact.groups()) if compact else re.split(r"[-./, ]+", text)
    slashed_text = "/".join(parts)
    readings = set()
    for date_format in formats:
        with suppress(ValueError):
            readings.add(datetime.strptime(slashed_text, date_format).date())  # noqa: DTZ007
    return {reading for reading in readings if reading.year in SUPPORTED_YEARS}
