"""The public catalogue: series, varieties and specs."""
