"""Staff routes for purchase requests and the audit log, and what all staff routes share."""
