import hmac

from night_patrol.core.settings import Settings


def compute_keyed_hash(text: str, settings: Settings) -> str:
    """For short values, such as codes and addresses, whose plain hash could be enumerated."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()
