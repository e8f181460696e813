from tests.support.access import PUBLIC, AccessCase

ACCESS_CASES = [
    AccessCase("POST /auth/login", PUBLIC),
    AccessCase("POST /auth/refresh", PUBLIC),
    AccessCase("POST /auth/logout", PUBLIC),
    AccessCase("POST /auth/password-resets/confirm", PUBLIC),
]
