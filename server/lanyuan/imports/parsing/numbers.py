"""Parsers for numeric cells as staff type them and spreadsheets save them. None uses a float."""

import re
import unicodedata

CURRENCY = re.compile(r"^(?:¥|CN¥|CNY|RMB)|(?:元|¥|CNY|RMB)$", re.IGNORECASE)
SCIENTIFIC_NOTATION = re.compile(r"\d(?:\.\d+)?E\+\d+|\d\.\d+E\d+", re.IGNORECASE)
# A separator before one or two final digits is a decimal mark, so no text matches both patterns
# with different values.
DECIMAL_PATTERNS = (
    re.compile(r"([0-9]{0,12}|[1-9][0-9]{0,2}(?:,[0-9]{3}){1,3})(?:\.([0-9]{1,2}))?"),
    re.compile(r"([0-9]{1,12}|[1-9][0-9]{0,2}(?:\.[0-9]{3}){1,3}),([0-9]{1,2})"),
)
WHOLE_NUMBER = re.compile(r"(\d+)\.0+")
GROUPING_SPACE = re.compile(r"(?<=\d) (?=\d{3}(?!\d))")


def parse_fen(text: str) -> int:
    """Parse an amount in yuan, such as `¥1,250.00`, into fen."""
    amount_fen = _parse_hundredths(CURRENCY.sub("", unicodedata.normalize("NFKC", text)))
    if amount_fen is None:
        raise ValueError("expected an amount in yuan with at most two decimals, such as 1250.00")
    return amount_fen


def parse_integer(text: str) -> int:
    """Parse a non-negative whole number, such as `5,000` or `5000.0`."""
    number = unicodedata.normalize("NFKC", text)
    hundredths = _parse_hundredths(number)
    # In a quantity, `1,00` is as likely a mistyped `1,000` as a decimal comma.
    if hundredths is None or hundredths % 100 or re.search(r",\d\d?$", number):
        raise ValueError("expected a whole number, such as 5000")
    return hundredths // 100


def reject_rounded(text: str) -> str:
    """Return `text` unless a spreadsheet has put it into scientific notation."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(
            "the spreadsheet has rounded this value; format the column as text and enter it again"
        )
    return text


def parse_digit_text(text: str) -> str:
    """Return a phone number or code that a spreadsheet may have stored as a number."""
    number = WHOLE_NUMBER.fullmatch(reject_rounded(text))
    return number[1] if number else text


def _parse_hundredths(text: str) -> int | None:
    number = GROUPING_SPACE.sub("", text.strip())
    for pattern in DECIMAL_PATTERNS:
        if number and (match := pattern.fullmatch(number)):
            whole_part, decimals = match.groups(default="")
            return int(re.sub("[.,]", "", whole_part) + decimals.ljust(2, "0"))
    return None
