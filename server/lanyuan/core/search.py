import re


def build_contains_pattern(text: str) -> str:
    """Return a LIKE pattern that matches `text` literally, anywhere in a value."""
    return "%" + re.sub(r"([\\%_])", r"\\\1", text) + "%"
