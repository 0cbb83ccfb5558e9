"""Growers' delivery addresses."""
