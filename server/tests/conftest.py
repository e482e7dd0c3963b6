"""Each pytest process has its own database. Tests are isolated by registering their own company."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlmodel import Session, delete

from dev.databases import create_temporary_database
from dev.settings import build_disposable_settings
from seamport.core.models import RateLimitCounter
from tests.support.api import ApiCompany
from tests.support.apps import create_test_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None, max_examples=25)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database("test") as database_url:
        yield build_disposable_settings(database_url)


@pytest.fixture(scope="session")
def app(settings):
    return create_test_app(settings)


@pytest.fixture(scope="session")
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def mailer(app):
    app.state.mailer.messages.clear()
    return app.state.mailer


@pytest.fixture
def session(app):
    with Session(app.state.database.engine) as database_session:
        yield database_session


@pytest.fixture
def reset_rate_limits(session):
    """Clear the attempt counters, which all tests share through the client address."""
    session.exec(delete(RateLimitCounter))
    session.commit()


@pytest.fixture
def company(client):
    return ApiCompany(client)


@pytest.fixture
def other_company(client):
    return ApiCompany(client)


@pytest.fixture(scope="module")
def shared_company(client):
    """One company for all tests of a module, for tests that do not depend on its other records."""
    return ApiCompany(client)
