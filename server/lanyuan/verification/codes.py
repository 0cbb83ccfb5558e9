"""The syntax of a cup code, and the generation of new ones."""

import re
import secrets
import unicodedata

MIN_CODE_LENGTH = 12
MAX_CODE_LENGTH = 20

# The prefix also keeps spreadsheets from reading a code as a number.
GENERATED_PREFIX = "LY"
# Omits each character that print or handwriting confuses: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, 6 G, U V.
GENERATED_ALPHABET = "3479ACDEFHJKMNPRTWXY"
# 20 ** 14 is about 2 ** 60.
GENERATED_RANDOM_LENGTH = 14

# Whitespace, zero-width characters and the dashes that keyboards and chat apps produce.
_SEPARATORS = re.compile(r"[\s\ufeff\u200b-\u200d\u2060\u00ad\u2010-\u2015\u2212-]")
_CODE = re.compile(rf"[A-Za-z0-9]{{{MIN_CODE_LENGTH},{MAX_CODE_LENGTH}}}")


def normalize_code(text: str) -> str:
    """Return `text` in upper case without separators, or raise ValueError if it is no code."""
    characters = _SEPARATORS.sub("", unicodedata.normalize("NFKC", text))
    if not _CODE.fullmatch(characters):
        raise ValueError(f"code must be {MIN_CODE_LENGTH} to {MAX_CODE_LENGTH} letters and digits")
    return characters.upper()


def generate_code() -> str:
    """Return an unpredictable code."""
    base = len(GENERATED_ALPHABET)
    # One draw per code: `secrets.choice` makes a system call for each character.
    number = secrets.randbelow(base**GENERATED_RANDOM_LENGTH)
    return GENERATED_PREFIX + "".join(
        GENERATED_ALPHABET[number // base**position % base]
        for position in range(GENERATED_RANDOM_LENGTH)
    )


def format_code(code: str) -> str:
    """Split a normalised code into groups of four, as printed on the cup."""
    return " ".join(code[start : start + 4] for start in range(0, len(code), 4))
