"""Growers' accounts and the append-only ledger."""
