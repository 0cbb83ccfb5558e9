"""Parsers from cell text to values. Each raises ValueError with a message for staff."""
