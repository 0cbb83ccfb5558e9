"""Cultivation articles."""
