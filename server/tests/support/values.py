"""Unique values, so that tests share a database without sharing data."""

import secrets
from base64 import b64encode
from uuid import uuid4

S3_ACCESS_KEY = "test-access-key"
S3_SECRET_KEY = "test-secret-key"


def generate_id() -> str:
    return str(uuid4())


def generate_email() -> str:
    return f"{uuid4().hex}@example.com"


def generate_base64(byte_count: int = 32) -> str:
    """Return a value that serves as a public key, a code hash or a ciphertext."""
    return b64encode(secrets.token_bytes(byte_count)).decode()
