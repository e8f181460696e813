import pytest


@pytest.fixture
def fetch_summary(client, secretary, site):
    """By default, the secretary's view of the night that the clock starts in."""

    async def fetch_night_summary(night="2027-01-08", site=site, user=secretary):
        params = {"siteId": str(site.id)} | ({"night": night} if night else {})
        response = await client.get("/summary", params=params, auth=user)
        assert response.status_code == 200, response.text
        return response.json()

    return fetch_night_summary
