"""Argon2 hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Each hash takes 64 MiB, so the number of threads bounds the memory that sign-ins can use.
executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="argon2")
context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long for a `password_hash` of None, so that timing reveals no account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, context.verify, password, password_hash)
