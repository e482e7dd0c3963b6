"""How the server answers when a body is streamed past its limit or the database is unreachable."""

import pytest
from fastapi.testclient import TestClient

from dev.databases import replace_database_name
from dev.mailers import FakeMailer
from dev.push_gateways import FakePushGateway
from seamport.app import create_app
from seamport.core.body_limit import BYTES_PER_MEGABYTE, MAX_JSON_MEGABYTES
from tests.support.api import get_error


@pytest.fixture
def client_without_database(settings):
    database_url = replace_database_name(settings.database_url, "seamport_missing")
    app = create_app(settings.model_copy(update={"database_url": database_url}), FakePushGateway(), FakeMailer())
    return TestClient(app)


def test_oversized_body_without_a_content_length_returns_413(client):
    chunks = (b" " * BYTES_PER_MEGABYTE for _ in range(MAX_JSON_MEGABYTES + 1))

    response = client.post("/auth/login", content=chunks, headers={"Content-Type": "application/json"})

    assert get_error(response) == (413, "body_too_large")


def test_health_returns_503_without_the_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "database_unavailable")


def test_valid_token_is_not_reported_as_invalid_without_the_database(client_without_database, company):
    response = client_without_database.get("/home", headers={"Authorization": f"Bearer {company.admin.token}"})

    assert get_error(response) == (503, "database_unavailable")
