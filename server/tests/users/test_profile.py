import pytest


@pytest.mark.parametrize("phone", ["+44 7700 900123", "(020) 7946-0958", "555.0100", None])
async def test_phone_is_saved_as_typed(client, guard, phone):
    await client.patch("/me", json={"phone": phone}, auth=guard)

    assert (await client.get("/me", auth=guard)).json()["phone"] == phone


async def test_phone_with_letters_is_refused(client, guard):
    response = await client.patch("/me", json={"phone": "call me"}, auth=guard)

    assert "phone" in response.json()["message"]


async def test_omitted_name_is_kept(client, guard):
    response = await client.patch("/me", json={"phone": "555 0100"}, auth=guard)

    assert response.json()["name"] == "Amara Okafor"
