"""Staff routes for purchase requests and bindings."""
