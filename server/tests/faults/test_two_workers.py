import asyncio

from night_patrol.core.jobs import PeriodicJob, run_job_once
from night_patrol.mail.models import MailState, OutboxMail
from tests.support.waiting import wait_until
from tests.users.requests import build_invitation_body


async def test_each_mail_is_sent_once(start_worker, client, factory, mailbox, admin, site):
    await start_worker()
    await start_worker()
    emails = [f"guard{index:02}@example.com" for index in range(30)]

    async def is_outbox_empty():
        return not await factory.fetch_records(OutboxMail, OutboxMail.state == MailState.QUEUED)

    for email in emails:
        await client.post("/users", json=build_invitation_body(site, email=email), auth=admin)
    await wait_until(is_outbox_empty)

    assert sorted(message["To"] for message in mailbox.messages) == emails


async def test_job_is_skipped_while_another_worker_runs_it(start_worker, context):
    other_context = (await start_worker()).app.state.context
    run_times, may_finish = [], asyncio.Event()

    async def record_run(transaction):
        run_times.append(transaction.now)
        await may_finish.wait()

    job = PeriodicJob(record_run, interval_seconds=1)
    first_run = asyncio.create_task(run_job_once(context, job))
    await wait_until(lambda: run_times)

    await asyncio.wait_for(run_job_once(other_context, job), 10)
    may_finish.set()
    await first_run

    assert len(run_times) == 1
