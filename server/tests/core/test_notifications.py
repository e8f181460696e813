import asyncio

import pytest

from night_patrol.core.notifications import (
    NotificationListener,
    NotificationPublisher,
    publish_notification,
)
from tests.support.tasks import run_in_background
from tests.support.waiting import wait_until


@pytest.fixture
async def received_payloads(database_url):
    """What arrives on the topic `test`."""
    listener = NotificationListener(database_url)
    payloads = []
    async with run_in_background(listener.listen_forever()):
        await listener.connected.wait()
        with listener.subscribe("test", payloads.append):
            yield payloads


@pytest.fixture
async def publisher(database_url):
    publisher = NotificationPublisher(database_url)
    async with run_in_background(publisher.publish_forever()):
        yield publisher


async def test_subscriber_gets_only_its_topic(context, received_payloads):
    async with context.begin_transaction() as transaction:
        await publish_notification(transaction.session, ["other"], "first")
        await publish_notification(transaction.session, ["test"], "second payload")

    assert await wait_until(lambda: received_payloads) == ["second payload"]


async def test_publisher_keeps_the_order(publisher, received_payloads):
    expected_payloads = [str(index) for index in range(200)]

    for payload in expected_payloads:
        publisher.enqueue_notification("test", payload)
        # Lets the publisher run, so that the payloads span several batches.
        await asyncio.sleep(0)

    await wait_until(lambda: received_payloads == expected_payloads)


async def test_publisher_continues_after_a_failed_batch(publisher, received_payloads):
    await publisher.enqueue_notification("test", "x" * 8000).wait()

    publisher.enqueue_notification("test", "next")

    assert await wait_until(lambda: received_payloads) == ["next"]
