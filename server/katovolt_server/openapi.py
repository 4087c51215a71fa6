"""Prints the OpenAPI document: `python -m katovolt_server.openapi`. It needs no settings or database."""

import json

from katovolt_server.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
