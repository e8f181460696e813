import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.users.models import Role


@pytest.fixture
def receive_mail(raise_sos, context, mailbox, admin):
    async def raise_and_deliver(*arguments, **fields):
        await raise_sos(*arguments, **fields)
        await deliver_due_mail(context, is_urgent=True)
        return mailbox.messages[0]

    return raise_and_deliver


async def test_subject_names_guard_site_and_local_time(receive_mail, factory):
    site = await factory.create_site(name="Pier 9", timezone="America/New_York")
    await factory.create_user(Role.ADMIN, site)

    message = await receive_mail(await factory.create_user(Role.GUARD, site, name="Jas Kaur"))

    assert message["Subject"] == "SOS: Jas Kaur at Pier 9, 17:00"


async def test_first_line_says_where_to_go_and_whom_to_call(receive_mail, factory, site):
    await factory.create_checkpoint(site, name="Loading dock", lat=51.5, lng=0.02)
    guard = await factory.create_user(Role.GUARD, site, name="Jas Kaur", phone="07700 900102")

    first_line = get_message_body(await receive_mail(guard)).splitlines()[0]

    assert first_line == "Jas Kaur needs help near Loading dock. Call 07700 900102."


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_old_position_is_given_with_its_age_and_a_map_link(receive_mail, clock, subtype):
    message = await receive_mail(positionAt=clock.format_time(minutes=-12))

    body = get_message_body(message, subtype)
    assert "51.50000, 0.02000 (12 min old)" in body
    assert "query=51.50000%2C0.02000" in body


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_missing_position_is_stated(receive_mail, subtype):
    message = await receive_mail(lat=None, lng=None)

    assert "Position unknown" in get_message_body(message, subtype)


async def test_late_arrival_is_stated(receive_mail, clock):
    message = await receive_mail(startedAt=clock.format_time(minutes=-20))

    assert "It took 20 min to arrive" in get_message_body(message)


async def test_guard_name_stays_text_in_html(receive_mail, factory, site):
    message = await receive_mail(await factory.create_user(Role.GUARD, site, name="<b>Jas</b>"))

    assert "&lt;b&gt;Jas&lt;/b&gt; needs help" in get_message_body(message, "html")


async def test_call_link_holds_only_the_digits_to_dial(receive_mail, factory, site):
    guard = await factory.create_user(Role.GUARD, site, phone="+44 (0)20 7946-0000")

    assert 'href="tel:+442079460000"' in get_message_body(await receive_mail(guard), "html")
