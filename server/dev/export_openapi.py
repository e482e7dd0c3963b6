"""Writes `openapi.json`, from which the app's API client is generated."""

import json

from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.mailers import FakeMailer
from dev.push_gateways import FakePushGateway
from dev.settings import build_disposable_settings
from seamport.app import create_app


def export_openapi() -> None:
    app = create_app(build_disposable_settings(DEFAULT_DATABASE_URL), FakePushGateway(), FakeMailer())
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
