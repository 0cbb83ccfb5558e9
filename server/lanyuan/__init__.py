"""The Lanyuan server."""
