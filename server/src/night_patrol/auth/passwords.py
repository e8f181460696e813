import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Argon2id with 46 MiB and one pass: fast enough that a whole shift can sign in at once.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=46 * 1024, argon2__rounds=1, argon2__parallelism=1
)

# Each hash takes its memory and a core. The bound keeps both free during a burst of sign-ins.
MAX_CONCURRENT_HASHES = 2
hashing_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter composed or decomposed."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib takes the same time and returns False."""
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.verify, normalize_password(password), password_hash
    )
