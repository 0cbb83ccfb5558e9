"""Production orders and transfers between nurseries."""
