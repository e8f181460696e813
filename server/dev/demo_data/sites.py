"""The demo firm: its sites, checkpoints and people."""

import json
from dataclasses import dataclass, field
from typing import Any

from dev.databases import PROJECT_DIRECTORY
from night_patrol.auth.passwords import hash_password
from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.schemas import CheckpointCreate
from night_patrol.checkpoints.service import create_checkpoint
from night_patrol.core.context import Transaction
from night_patrol.sites.membership_changes import add_member
from night_patrol.sites.models import Site
from night_patrol.users.models import User

# Name, instructions, lat, lng.
CHECKPOINTS_BY_SITE: dict[str, list[tuple[str, str | None, float, float]]] = {
    "Harbour Yard": [
        ("Main gate", "Check the padlock and the barrier", 51.50620, 0.02010),
        ("Reception", None, 51.50690, 0.02030),
        ("Car park", "Note any vehicle left overnight", 51.50770, 0.02040),
        ("Fuel store", "Smell for leaks; no naked flame", 51.50780, 0.02210),
        ("East gate", None, 51.50760, 0.02390),
        ("Loading dock", "Check that both shutters are down", 51.50680, 0.02400),
        ("Boiler room", "The gauge should be in the green", 51.50610, 0.02330),
        ("Roof access", "The hatch must be locked", 51.50605, 0.02160),
    ],
    "Mill Court": [
        ("Main gate", "Try the side door", 51.50950, 0.02700),
        ("Bin store", "Look for fire hazards", 51.51010, 0.02790),
        ("Roof access", "The hatch must be locked", 51.50940, 0.02870),
    ],
}
ROUND_INTERVAL_MINUTES_BY_SITE = {"Harbour Yard": 120}


@dataclass
class DemoFirm:
    """Users by the local part of their e-mail address; sites and checkpoints by site name."""

    users: dict[str, User] = field(default_factory=dict)
    sites: dict[str, Site] = field(default_factory=dict)
    checkpoints: dict[str, list[Checkpoint]] = field(default_factory=dict)


async def seed_firm(transaction: Transaction) -> DemoFirm:
    firm = DemoFirm()
    for site_name in CHECKPOINTS_BY_SITE:
        await seed_site(transaction, firm, site_name)
    logins = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_text())
    password_hash = await hash_password(logins["password"])
    for account in logins["accounts"]:
        await seed_user(transaction, firm, account, password_hash)
    return firm


async def seed_site(transaction: Transaction, firm: DemoFirm, site_name: str) -> None:
    site = Site(
        name=site_name,
        timezone="Europe/London",
        round_interval_minutes=ROUND_INTERVAL_MINUTES_BY_SITE.get(site_name),
        created_at=transaction.now,
    )
    transaction.session.add(site)
    await transaction.session.flush()
    firm.sites[site_name] = site
    firm.checkpoints[site_name] = [
        await create_checkpoint(
            transaction,
            site.id,
            CheckpointCreate(name=name, instructions=instructions, lat=lat, lng=lng),
        )
        for name, instructions, lat, lng in CHECKPOINTS_BY_SITE[site_name]
    ]


async def seed_user(
    transaction: Transaction, firm: DemoFirm, account: dict[str, Any], password_hash: str
) -> None:
    site_names = account.pop("sites")
    inviter = firm.users.get("daniel") if site_names else None
    user = User(
        **account,
        invited_by_id=inviter.id if inviter else None,
        password_hash=password_hash,
        created_at=transaction.now,
    )
    transaction.session.add(user)
    await transaction.session.flush()
    firm.users[account["email"].partition("@")[0]] = user
    for site_name in site_names:
        await add_member(transaction, firm.sites[site_name].id, user.id)
