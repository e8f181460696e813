"""Single-use codes that accept an invitation or reset a password."""

import re
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.keyed_hash import compute_keyed_hash
from night_patrol.auth.models import CodePurpose, VerificationCode
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.core.settings import Settings
from night_patrol.users.models import User

# Without the characters that people confuse: 0 and O; 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIMES = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.PASSWORD_RESET: timedelta(minutes=30),
}


def hash_code(code: str, settings: Settings) -> str:
    return compute_keyed_hash(re.sub(r"[\s-]", "", code).upper(), settings)


async def issue_code(transaction: Transaction, user_id: UUID, purpose: CodePurpose) -> str:
    """Replace the user's open code for `purpose` with a new one, and return it."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    await transaction.session.merge(
        VerificationCode(
            user_id=user_id,
            purpose=purpose,
            code_hash=hash_code(code, transaction.settings),
            expires_at=transaction.now + CODE_LIFETIMES[purpose],
        )
    )
    return code


async def get_code_owner(transaction: Transaction, email: str, code: str) -> User:
    """Lock the code, so that only one of two concurrent uses succeeds."""
    user = await transaction.session.scalar(
        select(User)
        .join(VerificationCode)
        .where(
            User.email == email,
            User.active,
            VerificationCode.code_hash == hash_code(code, transaction.settings),
            VerificationCode.expires_at > transaction.now,
        )
        .with_for_update(key_share=True)
    )
    if not user:
        message = "verificationCode is wrong, expired or used for this email"
        raise ApiError(422, "invalid_code", message)
    return user


async def revoke_codes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(VerificationCode).where(VerificationCode.user_id == user_id))
