"""`python -m okolo.openapi` writes server/openapi.json. It needs no settings."""

import json
from pathlib import Path

from flask import Flask

from okolo.api import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    document = create_api(Flask("okolo", static_folder=None)).spec.to_dict()
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
