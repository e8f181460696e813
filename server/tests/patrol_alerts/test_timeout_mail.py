import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.users.models import Role


@pytest.fixture
async def site(factory):
    return await factory.create_site(name="Pier 9", timezone="America/New_York")


@pytest.fixture
async def guard(factory, site):
    return await factory.create_user(Role.GUARD, site, name="Jas <Kaur>", phone="+1 555 0100")


@pytest.fixture
async def message(run_checks, shift, context, mailbox):
    await run_checks(minutes=10)
    await deliver_due_mail(context, is_urgent=False)
    [message] = mailbox.messages
    return message


async def test_mail_goes_to_the_sites_admin(message, admin):
    assert message["To"] == admin.email


async def test_subject_names_the_guard_and_the_site(message):
    assert message["Subject"] == "No signal from Jas <Kaur> at Pier 9"


async def test_last_contact_is_given_in_site_time(message):
    assert "17:00 EST" in get_message_body(message)


async def test_guard_name_stays_text_in_html(message):
    assert "Jas &lt;Kaur&gt;" in get_message_body(message, "html")
