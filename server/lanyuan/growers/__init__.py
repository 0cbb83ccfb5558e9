"""Staff management of grower accounts."""
