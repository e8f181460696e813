from uuid import uuid4

import pytest

from night_patrol.checkpoints.qr_payloads import format_qr_payload
from night_patrol.documents.label_sheet import Label, render_label_sheet
from tests.documents.pdf_reader import PdfReader
from tests.scans.requests import build_scan_body


@pytest.fixture
def labels_path(site):
    return f"/sites/{site.id}/labels/pdf"


def build_label(title):
    return Label(title, f"chk:{uuid4()}:{uuid4()}:aB3dE9")


async def test_printed_label_scans(fetch_pdf, labels_path, client, guard, shift, checkpoint):
    [payload] = (await fetch_pdf(labels_path)).decode_qr_codes()

    body = build_scan_body(shift, checkpoint, qrPayload=payload)
    response = await client.post("/scans", json=body, auth=guard)

    assert response.status_code == 201
    assert response.json()["checkpointId"] == str(checkpoint.id)


async def test_inactive_checkpoint_has_no_label(fetch_pdf, labels_path, factory, site, checkpoint):
    await factory.create_checkpoint(site, name="Old gate", active=False)

    pdf = await fetch_pdf(labels_path)

    assert pdf.decode_qr_codes() == [format_qr_payload(checkpoint)]


async def test_site_without_checkpoints_gets_a_notice(fetch_pdf, labels_path):
    assert "This site has no active checkpoint." in (await fetch_pdf(labels_path)).text


async def test_sheet_is_not_cached(client, labels_path, admin):
    response = await client.get(labels_path, auth=admin)

    assert "no-store" in response.headers["cache-control"]


def test_500_labels_fill_numbered_pages(clock):
    labels = [build_label(f"{number}. Gate") for number in range(1, 501)]

    pdf = PdfReader(render_label_sheet(labels, "Harbour Yard", "UTC", clock()))

    assert "Page 56 of 56" in pdf.text
    assert set(pdf.decode_qr_codes(55)) == {label.qr_payload for label in labels[495:]}


@pytest.mark.parametrize("character", ["W", "🚪", "门", "ش"])
def test_longest_names_leave_every_code_readable(clock, character):
    labels = [build_label(f"9999. {character * 60}") for _ in range(9)]

    pdf = PdfReader(render_label_sheet(labels, character * 80, "UTC", clock()))

    assert set(pdf.decode_qr_codes()) == {label.qr_payload for label in labels}
