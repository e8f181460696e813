import pytest

from tests.documents.pdf_reader import PdfReader


@pytest.fixture
def fetch_pdf(client, admin):
    async def fetch_document(path, user=admin, **params):
        response = await client.get(path, params=params, auth=user)
        assert response.status_code == 200, response.text
        assert response.headers["content-type"] == "application/pdf"
        return PdfReader(response.content)

    return fetch_document
