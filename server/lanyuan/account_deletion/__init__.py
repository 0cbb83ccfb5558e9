"""Deletion of a grower's account."""
