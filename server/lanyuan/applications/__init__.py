"""Franchise applications."""
