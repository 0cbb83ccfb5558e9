"""Password reset and account recovery."""
