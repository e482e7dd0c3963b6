"""Sends every operation of the OpenAPI document each kind of malformed input."""

import json
import re
from dataclasses import replace

import pytest

from seamport.core.body_limit import BYTES_PER_MEGABYTE, MAX_JSON_MEGABYTES, MAX_UPLOAD_MEGABYTES
from tests.access.cases import OPENAPI_DOCUMENT, ROUTE_CASES, parametrize_cases, send_request
from tests.access.malformed_values import RequestMutator
from tests.identity.route_cases import PUBLIC_CASES
from tests.support.api import get_error

ALL_CASES = [*ROUTE_CASES, *PUBLIC_CASES]
# These name a cause that is not the format of one field.
CAUSE_CODES = {"not_found", "stale_version", "invalid_credentials"}


def select_cases(media_type):
    def get_media_types(case):
        method, path = case.operation.split()
        return OPENAPI_DOCUMENT["paths"][path][method.lower()].get("requestBody", {}).get("content", {})

    return [case for case in ALL_CASES if media_type in get_media_types(case)]


for_each_json_case = parametrize_cases(select_cases("application/json"))
for_each_upload_case = parametrize_cases(select_cases("multipart/form-data"))


def is_cause_named(response, field):
    if not response.is_client_error:
        return False
    error = response.json()
    # This code means that validation accepted the value and PostgreSQL rejected it.
    if error["code"] == "value_out_of_range":
        return False
    return error["code"] in CAUSE_CODES or field in re.findall(r"\w+", " ".join([error["message"], *error["fields"]]))


def send_json_text(company, case, request, text):
    method, path = case.operation.split()
    headers = {"Authorization": f"Bearer {company.admin.token}", "Content-Type": "application/json"}
    return company.client.request(method, path.format(**request.path), content=text, headers=headers)


@pytest.mark.usefixtures("reset_rate_limits")
@parametrize_cases(ALL_CASES)
def test_malformed_field_returns_a_4xx_that_names_the_cause(company, case):
    mutations = RequestMutator(OPENAPI_DOCUMENT).mutate_request(case.operation, case.build_request(company))

    responses = [(field, value, send_request(company.admin, case, request)) for field, value, request in mutations]

    assert [
        f"{field}={str(value)[:12]!r} returned {response.status_code} {response.text[:100]}"
        for field, value, response in responses
        if not is_cause_named(response, field)
    ] == []


@for_each_json_case
def test_malformed_json_body_returns_a_4xx(company, case):
    request = case.build_request(company)
    texts = {"truncated": '{"a":', "list": "[]", "oversized": " " * (MAX_JSON_MEGABYTES * BYTES_PER_MEGABYTE + 1)}

    errors = {name: get_error(send_json_text(company, case, request, text)) for name, text in texts.items()}

    invalid = (422, "validation_failed")
    assert errors == {"truncated": invalid, "list": invalid, "oversized": (413, "body_too_large")}


@for_each_json_case
def test_nan_literal_or_lone_surrogate_returns_a_4xx_that_names_the_field(company, case):
    request = case.build_request(company)
    body = request.json or {}
    bodies = [(name, {**body, name: value}) for name in body for value in (float("nan"), "\ud800")]

    responses = [(name, send_json_text(company, case, request, json.dumps(body))) for name, body in bodies]

    assert [f"{name}: {response.text}" for name, response in responses if not is_cause_named(response, name)] == []


@for_each_json_case
def test_lone_surrogate_in_a_key_is_not_a_server_error(company, case):
    request = case.build_request(company)

    response = send_json_text(company, case, request, json.dumps({**(request.json or {}), "\ud800": 1}))

    assert not response.is_server_error


@for_each_upload_case
@pytest.mark.parametrize(
    ("content", "expected_status"),
    [(bytes(range(256)), 422), (b"", 422), (bytes(MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE + 1), 413)],
    ids=["binary", "empty", "oversized"],
)
def test_malformed_file_returns_a_4xx(company, case, content, expected_status):
    request = replace(case.build_request(company), files={"file": ("file", content)})

    assert send_request(company.admin, case, request).status_code == expected_status
