"""How the server answers when a body is streamed past its limit or the database is unreachable or restarts."""

import pytest
from fastapi.testclient import TestClient
from sqlmodel import func, select

from dev.databases import replace_database_name
from seamport.core.body_limit import BYTES_PER_MEGABYTE, MAX_JSON_MEGABYTES
from tests.base_data.factories import create_customer
from tests.support.api import ApiCompany, get_error
from tests.support.apps import create_test_app

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def client_without_database(settings):
    database_url = replace_database_name(settings.database_url, "seamport_missing")
    return TestClient(create_test_app(settings.model_copy(update={"database_url": database_url})))


def test_oversized_body_without_a_content_length_returns_413(client):
    chunks = (b" " * BYTES_PER_MEGABYTE for _ in range(MAX_JSON_MEGABYTES + 1))

    response = client.post("/auth/login", content=chunks, headers={"Content-Type": "application/json"})

    assert get_error(response) == (413, "body_too_large")


def test_health_returns_503_without_the_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "database_unavailable")


def test_valid_token_is_not_reported_as_invalid_without_the_database(client_without_database, company):
    response = client_without_database.get("/home", headers={"Authorization": f"Bearer {company.admin.token}"})

    assert get_error(response) == (503, "database_unavailable")


def test_next_request_succeeds_after_postgresql_drops_the_pooled_connection(settings, session):
    app = create_test_app(settings.model_copy(update={"database_pool_size": 1}))
    with TestClient(app) as client:
        company = ApiCompany(client)
        customer = create_customer(company)
        with app.state.database.engine.connect() as connection:
            backend_pid = connection.scalar(select(func.pg_backend_pid()))

        assert session.exec(select(func.pg_terminate_backend(backend_pid, TERMINATION_TIMEOUT_MS))).one()

        assert company.admin.list_items("/parties") == [customer]
