"""Orders that staff create from accepted requests."""
