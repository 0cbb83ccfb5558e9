"""Sign-in, lockout and revocable sessions."""
