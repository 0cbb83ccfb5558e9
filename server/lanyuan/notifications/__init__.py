"""The notification inbox and live updates."""
