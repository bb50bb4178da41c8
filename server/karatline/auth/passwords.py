"""Password rules and hashing. bcrypt is slow by design, so it runs off the event loop.

Close the request's session before hashing, so that no connection or row lock waits for the result.
"""

import asyncio
import secrets
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated, TypeVar

import bcrypt
from pydantic import AfterValidator, BeforeValidator, WithJsonSchema

from karatline.schemas import reject_unstorable_text

BCRYPT_ROUNDS = 12
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72
# Omits 0, 1, i, l and o, which are confused when a password is read out or copied by hand.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

ResultT = TypeVar("ResultT")

# In the shared thread pool, a burst of sign-ins would take every core and delay every image.
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"Too long: the maximum length is {MAX_PASSWORD_BYTES} bytes")
    return password


Password = Annotated[str, BeforeValidator(reject_unstorable_text)]
NewPassword = Annotated[
    Password,
    AfterValidator(check_password_length),
    WithJsonSchema(
        {"type": "string", "minLength": MIN_PASSWORD_LENGTH, "maxLength": MAX_PASSWORD_BYTES}
    ),
]


def generate_temporary_password() -> str:
    """Return 59 random bits in the form "k7mp-x3rq-9tdw"."""
    return "-".join(
        "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3)
    )


async def run_bcrypt(function: Callable[..., ResultT], *arguments: bytes) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(hashing_executor, function, *arguments)


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    return (await run_bcrypt(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. Without a `password_hash` it fails, after the same amount of work."""
    password_bytes = password.encode()
    if len(password_bytes) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        await hash_password(password)
        return False
    return await run_bcrypt(bcrypt.checkpw, password_bytes, password_hash.encode())
