"""Purchase requests and their states."""
