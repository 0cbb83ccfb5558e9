"""Fault runs against the production entry points, on loopback, with services of their own."""
