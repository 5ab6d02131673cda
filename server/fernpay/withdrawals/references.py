from django.utils.crypto import get_random_string

# Without 0, 1, I, L, O and U, which are confused when read aloud or retyped.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"


def generate_reference(prefix: str) -> str:
    """Return a random reference, such as "FP-7K2M-94QD"."""
    return f"{prefix}-{get_random_string(4, ALPHABET)}-{get_random_string(4, ALPHABET)}"
