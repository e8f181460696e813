"""The attachments that a report declares before they are uploaded."""

import pytest

from night_patrol.incidents.models import Incident
from tests.incidents.requests import build_declaration


def build_declarations(kind, count):
    return [build_declaration(kind) for _ in range(count)]


async def test_signature_does_not_count_toward_the_five_attachments(post_report):
    signature = build_declaration("image_signature")

    response = await post_report(attachments=[*build_declarations("photo", 5), signature])

    assert response.json()["signatureFileId"] == signature["id"]


@pytest.mark.parametrize(
    ("attachments", "expected_refusal"),
    [
        (build_declarations("photo", 6), (422, "too_many_attachments")),
        (build_declarations("image_signature", 2), (422, "invalid_request")),
        ([build_declaration("photo")] * 2, (422, "invalid_request")),
        ([build_declaration("video", durationS=90)], (422, "video_too_long")),
        ([build_declaration("audio", durationS=182)], (422, "audio_too_long")),
        ([build_declaration("video", sizeBytes=104_857_601)], (413, "file_too_large")),
        ([build_declaration("video", durationS=90, sizeBytes=2**40)], (422, "video_too_long")),
    ],
    ids=["sixth", "two signatures", "same id", "video", "audio", "size", "duration before size"],
)
async def test_invalid_declaration_refuses_the_report(
    post_report, factory, attachments, expected_refusal
):
    response = await post_report(attachments=attachments)

    assert (response.status_code, response.json()["errorCode"]) == expected_refusal
    assert await factory.count_records(Incident) == 0


async def test_attachment_id_of_another_report_is_refused(post_report):
    attachments = build_declarations("photo", 1)
    await post_report(attachments=attachments)

    assert (await post_report(attachments=attachments)).status_code == 409
