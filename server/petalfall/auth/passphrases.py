"""Hashing and verification of the editor passphrase."""

import bcrypt

from petalfall.errors import InvalidInputError

MIN_PASSPHRASE_LENGTH = 8
# bcrypt raises on longer input.
MAX_PASSPHRASE_LENGTH = 72


def hash_passphrase(passphrase: str) -> str:
    if not MIN_PASSPHRASE_LENGTH <= len(passphrase) <= MAX_PASSPHRASE_LENGTH:
        raise InvalidInputError(
            "invalid_passphrase",
            f"The passphrase must have {MIN_PASSPHRASE_LENGTH} to {MAX_PASSPHRASE_LENGTH} "
            "characters.",
        )
    if not (passphrase.isascii() and passphrase.isprintable()) or passphrase != passphrase.strip():
        raise InvalidInputError(
            "invalid_passphrase",
            "The passphrase is sent in an HTTP header, so it must be printable ASCII with no "
            "leading or trailing space.",
        )
    return bcrypt.hashpw(passphrase.encode(), bcrypt.gensalt()).decode()


def verify_passphrase(passphrase: str, passphrase_hash: str) -> bool:
    encoded = passphrase.encode()
    if len(encoded) > MAX_PASSPHRASE_LENGTH:
        return False
    return bcrypt.checkpw(encoded, passphrase_hash.encode())
