"""Sign-in to the two consoles."""
