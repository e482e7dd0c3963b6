"""Password hashes, random codes and bearer tokens."""

import hashlib
import secrets
from base64 import b64encode
from datetime import timedelta
from functools import cache
from uuid import UUID

import bcrypt
import jwt

from seamport.core.clock import get_now
from seamport.core.errors import UnauthorizedError
from seamport.core.settings import Settings
from seamport.identity.models import User

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
CODE_LENGTH = 10
# Omits 0, 1, I and O, which users confuse when they retype a code.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def _digest_secret(secret: str) -> bytes:
    # bcrypt accepts at most 72 bytes, which 25 Chinese characters exceed, so it receives a fixed-length digest.
    return b64encode(hashlib.sha256(secret.encode()).digest())


def hash_secret(secret: str, rounds: int) -> str:
    return bcrypt.hashpw(_digest_secret(secret), bcrypt.gensalt(rounds)).decode()


@cache
def _get_unmatchable_hash(rounds: int) -> str:
    return hash_secret(secrets.token_hex(), rounds)


def verify_secret(secret: str, secret_hash: str | None, rounds: int) -> bool:
    """Check `secret`. A None `secret_hash` costs the same time, so the response does not reveal unknown accounts."""
    return bcrypt.checkpw(_digest_secret(secret), (secret_hash or _get_unmatchable_hash(rounds)).encode())


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def encode_token(settings: Settings, user: User) -> str:
    claims = {"sub": str(user.id), "ver": user.token_version, "exp": get_now() + TOKEN_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> tuple[UUID, int]:
    """Return the user id and token version of `token`. Raise 401 if it is malformed or expired."""
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "The bearer token is invalid or expired") from error
    return UUID(claims["sub"]), claims["ver"]
