import hashlib
import shutil
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from night_patrol.users.models import Role
from tests.attachments.declared_file import create_declared_file
from tests.attachments.samples import AUDIO, PHOTO
from tests.incidents.requests import build_declaration, insert_incident

ROTATE_CLOCKWISE = 6


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def create_report(context, guard, site):
    async def create_report_path(**fields):
        incident = await insert_incident(context, guard, site, **fields)
        return f"/incidents/{incident.id}/pdf"

    return create_report_path


@pytest.fixture
def create_report_with_file(client, context, guard, site):
    async def create_report_path(kind, content):
        declared_file = await create_declared_file(client, context, guard, site, kind)
        (await declared_file.upload_content(content)).raise_for_status()
        return f"/incidents/{declared_file.incident_id}/pdf"

    return create_report_path


async def test_photo_is_upright_and_downscaled(fetch_pdf, create_report_with_file):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    photo = encode_image(Image.new("RGB", (4000, 3000)), "JPEG", exif=exif)

    [image] = (await fetch_pdf(await create_report_with_file("photo", photo))).list_images()

    assert image.size == (900, 1200)


async def test_transparent_signature_is_printed_on_white(fetch_pdf, create_report_with_file):
    signature = encode_image(Image.new("RGBA", (600, 200)), "PNG")
    path = await create_report_with_file("image_signature", signature)

    [image] = (await fetch_pdf(path)).list_images()

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_file_is_listed_with_its_hash(fetch_pdf, create_report_with_file):
    pdf = await fetch_pdf(await create_report_with_file("audio", AUDIO))

    assert hashlib.sha256(AUDIO).hexdigest() in pdf.text


async def test_pending_file_is_listed_as_not_received(fetch_pdf, create_report):
    pdf = await fetch_pdf(await create_report(attachments=[build_declaration("photo")]))

    assert "Photo Not received yet" in pdf.text


async def test_photo_missing_from_the_disk_is_reported(
    fetch_pdf, create_report_with_file, settings
):
    path = await create_report_with_file("photo", PHOTO)
    shutil.rmtree(settings.media_directory)

    assert "This file could not be read." in (await fetch_pdf(path)).text


@pytest.mark.parametrize(
    "note", ["Ж" * 1000, "Ж\n" * 500, "ש\n" * 500], ids=["one word", "500 lines", "right to left"]
)
async def test_timeline_holds_the_whole_closing_note(fetch_pdf, create_report, client, admin, note):
    path = await create_report()
    for body in ({"status": "under_review"}, {"status": "closed", "note": note}):
        await client.post(path.replace("/pdf", "/status"), json=body, auth=admin)

    text = (await fetch_pdf(path)).text

    assert "Closed" in text
    assert text.count(note[0]) == note.count(note[0])


@pytest.mark.parametrize("unit", ["Ж", "Ж\n", "Ж🔥<&", "门", "ש", "ש\n"])
async def test_longest_description_is_printed_whole(fetch_pdf, create_report, unit):
    description = unit * (2000 // len(unit))

    pdf = await fetch_pdf(await create_report(title="W" * 80, description=description))

    assert pdf.text.count(unit[0]) == description.count(unit[0])


async def test_admin_sees_the_position(fetch_pdf, create_report):
    assert "51.50000, 0.02000" in (await fetch_pdf(await create_report())).text


async def test_secretary_does_not_see_an_off_shift_position(fetch_pdf, create_report, secretary):
    assert "51.5" not in (await fetch_pdf(await create_report(), secretary)).text


async def test_another_guard_of_the_site_gets_not_found(client, create_report, factory, site):
    colleague = await factory.create_user(Role.GUARD, site)

    response = await client.get(await create_report(), auth=colleague)

    assert response.status_code == 404
