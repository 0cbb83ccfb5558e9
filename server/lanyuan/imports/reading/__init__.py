"""Reads a CSV or XLSX file into rows of typed values."""
