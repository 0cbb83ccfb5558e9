"""Settings, database access, errors and helpers that every feature shares."""
