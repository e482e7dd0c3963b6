from collections.abc import Callable
from dataclasses import dataclass, field

from tests.support.api import ROLES

ALL_ROLES = frozenset(ROLES)
ADMIN = frozenset({"admin"})
SALES = ADMIN | {"sales"}
BUYER = ADMIN | {"buyer"}
PRODUCTION = ADMIN | {"production"}
WAREHOUSE = ADMIN | {"warehouse"}
FINANCE = ADMIN | {"finance"}


@dataclass
class RouteRequest:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    json: dict | None = None
    form: dict | None = None
    files: dict | None = None


@dataclass(frozen=True)
class RouteCase:
    """The access rules of one operation, such as `GET /parties/{id}`.

    `build_request` creates the records that the operation needs in the company it receives, and returns a request
    that succeeds for that company's administrator and names a record in every field that accepts one.
    """

    operation: str
    roles: frozenset[str]
    build_request: Callable[..., RouteRequest] = lambda company: RouteRequest()


def build_list_request(create_record, **query):
    """Return a request builder for a list that contains the record that `create_record` creates."""

    def build_request(company):
        create_record(company)
        return RouteRequest(query=query)

    return build_request


def build_record_request(create_record, json=None):
    """Return a request builder for an operation on the record that `create_record` creates."""
    return lambda company: RouteRequest(path={"id": create_record(company)["id"]}, json=json)
