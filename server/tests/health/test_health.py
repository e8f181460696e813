from dataclasses import replace

from dev.databases import replace_database_name
from night_patrol.core.database import create_engine


async def test_health_answers_204(client):
    assert (await client.get("/health")).status_code == 204


async def test_health_answers_503_without_a_database(client, app, context, database_url):
    engine = create_engine(replace_database_name(database_url, "night_patrol_missing"))
    app.state.context = replace(context, engine=engine)

    response = await client.get("/health")

    assert (response.status_code, response.json()["errorCode"]) == (503, "database_unavailable")
