"""Grower and staff accounts."""
