"""Prints the OpenAPI document: `python -m dev.openapi`. Needs no database."""

import json

from dev.application import create_dev_app
from dev.settings import DevSettings

print(json.dumps(create_dev_app(DevSettings()).openapi(), indent=2))
