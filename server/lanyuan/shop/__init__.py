"""The specs, prices and months that are bound to each grower."""
