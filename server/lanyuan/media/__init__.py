"""Uploaded images and their thumbnails."""
