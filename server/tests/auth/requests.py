from tests.support.factory import PASSWORD

NEW_PASSWORD = "a brand new password"


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_code(client, email, code):
    body = {"email": email, "verificationCode": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-resets/confirm", json=body)


async def post_reset_request(client, email):
    return await client.post("/auth/password-resets", json={"email": email})
