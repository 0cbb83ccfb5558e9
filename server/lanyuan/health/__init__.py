"""Reachability, liveness and readiness probes."""
