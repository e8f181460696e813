import json

from tests.auth.requests import NEW_PASSWORD, post_code, post_login
from tests.scans.requests import build_scan_body
from tests.sos.requests import build_sos_body
from tests.support.factory import PASSWORD
from tests.support.waiting import wait_until
from tests.users.requests import build_invitation_body

LATITUDE = 51.987654


async def test_log_holds_no_password_token_code_or_position(
    start_process, process_client, log_path, mailbox, clock, admin, guard, site, shift, checkpoint
):
    client = process_client
    await start_process()
    mailbox.is_available = False

    tokens = (await post_login(client, guard.email)).json()
    await post_login(client, guard.email, NEW_PASSWORD)
    await client.post("/auth/refresh", json=tokens)
    user = (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()
    await post_code(client, user["email"], user["verificationCode"])
    scan_body = build_scan_body(shift, checkpoint, lat=LATITUDE)
    await client.post("/scans", json=scan_body, auth=guard)
    await client.post("/scans", json=scan_body | {"lng": 181}, auth=guard)
    await client.post("/sos", json=build_sos_body(clock, lat=LATITUDE), auth=guard)
    await client.get(f"/attachments/{site.id}/content", params={"token": tokens["accessToken"]})
    await wait_until(lambda: log_path.read_text().count("mail_attempt_failed") >= 2)

    secrets = [PASSWORD, NEW_PASSWORD, *tokens.values(), user["verificationCode"]]
    secrets += [scan_body["qrPayload"], str(LATITUDE), guard.email, admin.email]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []


async def test_every_log_line_is_json(start_process, log_path):
    await start_process()
    lines = log_path.read_text().splitlines()

    assert lines
    assert all("event" in json.loads(line) for line in lines)
