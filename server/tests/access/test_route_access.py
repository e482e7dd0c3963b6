"""Checks every operation of the OpenAPI document against the `route_cases` module of its test package."""

import json
import re
from dataclasses import replace

from tests.access.cases import ROUTE_CASES, UUID_PATTERN, parametrize_cases, send_request
from tests.identity.route_cases import PUBLIC_CASES
from tests.support.api import ROLES, generate_id, get_error
from tests.support.route_case import RouteRequest

HEALTH_OPERATIONS = {"GET /health", "HEAD /health"}
for_each_case = parametrize_cases(ROUTE_CASES)


def build_unknown_id_request(case):
    return RouteRequest(path={name: generate_id() for name in re.findall(r"{(\w+)}", case.operation)})


def serialize_request(request):
    return json.dumps({"path": request.path, "query": request.query, "json": request.json, "form": request.form})


def build_foreign_id_requests(own_request, foreign_request):
    """Yield a copy of `own_request` per id in it, with that id replaced by its counterpart in `foreign_request`."""
    text = serialize_request(own_request)
    foreign_ids = UUID_PATTERN.findall(serialize_request(foreign_request))
    for match, foreign_id in zip(UUID_PATTERN.finditer(text), foreign_ids, strict=True):
        yield foreign_id, replace(own_request, **json.loads(text[: match.start()] + foreign_id + text[match.end() :]))


def test_every_operation_is_public_or_has_a_case(app):
    operations = {f"{method.upper()} {path}" for path, item in app.openapi()["paths"].items() for method in item}

    assert operations == HEALTH_OPERATIONS | {case.operation for case in [*PUBLIC_CASES, *ROUTE_CASES]}


@for_each_case
def test_request_without_token_returns_401(client, case):
    method, path = case.operation.split()

    response = client.request(method, path.format(**build_unknown_id_request(case).path))

    assert get_error(response) == (401, "invalid_token")


@for_each_case
def test_only_the_listed_roles_are_authorized(shared_company, case):
    request = build_unknown_id_request(case)

    statuses = {role: send_request(shared_company.get_user(role), case, request).status_code for role in ROLES}

    assert {role for role, status_code in statuses.items() if status_code != 403} == case.roles


@for_each_case
def test_records_of_another_company_are_unreachable(company, other_company, case):
    own_request, foreign_request = case.build_request(company), case.build_request(other_company)
    foreign_response = send_request(other_company.admin, case, foreign_request)
    assert foreign_response.is_success, foreign_response.text
    foreign_ids = set(UUID_PATTERN.findall(foreign_response.text))

    for foreign_id, request in build_foreign_id_requests(own_request, foreign_request):
        response = send_request(company.admin, case, request)
        # A list filter that names a foreign record may match nothing instead.
        is_filter = foreign_id in request.query.values()
        assert response.status_code in ((200, 404) if is_filter else (404,)), f"{request} returned {response.text}"
        assert not (foreign_ids - {foreign_id}) & set(UUID_PATTERN.findall(response.text))

    own_response = send_request(company.admin, case, own_request)
    assert own_response.is_success, own_response.text
    assert not foreign_ids & set(UUID_PATTERN.findall(own_response.text))
