"""Development tooling. Production code imports nothing from this package."""
