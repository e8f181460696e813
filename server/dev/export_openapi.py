"""Prints the OpenAPI document. It connects to nothing."""

import json
from pathlib import Path

from dev.settings import build_dev_settings
from night_patrol.app import create_default_app

settings = build_dev_settings("postgresql://unused", "smtp://unused", Path("unused"))
print(json.dumps(create_default_app(settings).openapi(), indent=2))
