"""Staff management of grower accounts and their bindings."""
