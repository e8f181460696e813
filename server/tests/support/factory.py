"""Creates records directly in the database."""

from datetime import timedelta
from uuid import uuid4

import httpx
from sqlalchemy import func, select

from night_patrol.auth.models import AuthSession
from night_patrol.auth.passwords import password_context
from night_patrol.auth.tokens import encode_access_token
from night_patrol.checkpoints.schemas import CheckpointCreate
from night_patrol.checkpoints.service import create_checkpoint
from night_patrol.shifts.models import Shift, ShiftStatus
from night_patrol.sites.models import Site, SiteMembership
from night_patrol.users.models import User

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)


class SignedInUser(httpx.Auth):
    """A user with a session. Pass it as `auth=`; its token is valid at the clock's time."""

    def __init__(self, context, record, session_id):
        self.context = context
        self.record = record
        self.session_id = session_id
        self.id = record.id
        self.email = record.email

    def create_access_token(self):
        settings, now = self.context.settings, self.context.clock()
        return encode_access_token(self.record, self.session_id, [], settings, now)

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        yield request


class Factory:
    def __init__(self, context):
        self.context = context

    @property
    def now(self):
        return self.context.clock()

    async def insert_record(self, record):
        async with self.context.begin_transaction() as transaction:
            transaction.session.add(record)
        return record

    async def fetch_records(self, model, *conditions):
        async with self.context.begin_transaction() as transaction:
            return (await transaction.session.scalars(select(model).where(*conditions))).all()

    async def count_records(self, model):
        async with self.context.begin_transaction() as transaction:
            return await transaction.session.scalar(select(func.count()).select_from(model))

    async def create_site(self, **columns):
        defaults = {"name": "Harbour Yard", "timezone": "Europe/London", "created_at": self.now}
        return await self.insert_record(Site(**defaults | columns))

    async def create_user(self, role, *sites, **columns):
        defaults = {
            "email": f"{role}-{uuid4().hex[:8]}@example.com",
            "name": "Tomas Berg",
            "password_hash": PASSWORD_HASH,
            "created_at": self.now,
        }
        user = await self.insert_record(User(role=role, **defaults | columns))
        for site in sites:
            await self.insert_record(
                SiteMembership(site_id=site.id, user_id=user.id, started_at=self.now)
            )
        auth_session = await self.insert_record(
            AuthSession(
                user_id=user.id,
                refresh_token_hash=uuid4().hex,
                expires_at=self.now + timedelta(days=30),
            )
        )
        return SignedInUser(self.context, user, auth_session.id)

    async def create_checkpoint(self, site, **fields):
        request = CheckpointCreate(**{"name": "Main gate"} | fields)
        async with self.context.begin_transaction() as transaction:
            return await create_checkpoint(transaction, site.id, request)

    async def create_shift(self, guard, site, **columns):
        defaults = {"started_at": self.now, "received_at": self.now, "status": ShiftStatus.ACTIVE}
        return await self.insert_record(
            Shift(guard_id=guard.id, site_id=site.id, **defaults | columns)
        )
