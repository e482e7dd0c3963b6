"""Replaces each value of each operation's valid request with malformed ones."""

from copy import deepcopy
from dataclasses import replace

from tests.access.cases import UUID_PATTERN, for_each_case, send_request
from tests.support.api import generate_id

DATE_LENGTH = len("2027-01-31")


def list_malformed_values(value):
    """Return values that no field of the same kind as `value` may accept."""
    text = str(value)
    if isinstance(value, bool):
        return ["maybe"]
    if UUID_PATTERN.fullmatch(text):
        return ["not-a-uuid"]
    if len(text) == DATE_LENGTH and text[4] == text[7] == "-":
        return ["9999-12-31", "0001-01-01", "2027-02-30"]
    if text.replace(".", "", 1).isdigit():
        return ["NaN", "-1000000", "1e400", 10**30]
    return ["a\x00b", "x" * 5000]


def iterate_leaves(container):
    """Yield `(parent, key)` for each scalar in `container`; of a list, only the first item."""
    for key in container if isinstance(container, dict) else range(min(len(container), 1)):
        if isinstance(container[key], dict | list):
            yield from iterate_leaves(container[key])
        elif container[key] is not None:
            yield container, key


def build_malformed_requests(request):
    for part in ("query", "json", "form"):
        values = deepcopy(getattr(request, part)) or {}
        for parent, key in list(iterate_leaves(values)):
            valid_value = parent[key]
            for parent[key] in list_malformed_values(valid_value):
                yield f"{key}={str(parent[key])[:12]!r}", replace(request, **{part: deepcopy(values)})
            parent[key] = valid_value
    for name, value in request.path.items():
        for malformed_value in ("0", generate_id()) if UUID_PATTERN.fullmatch(value) else ("0",):
            yield f"{name}={malformed_value}", replace(request, path={**request.path, name: malformed_value})
    if request.json is not None:
        yield "a list as the body", replace(request, json=[])
    if request.files:
        yield "a file of random bytes", replace(request, files={"file": ("file", bytes(range(256)))})


@for_each_case
def test_malformed_input_returns_a_4xx_that_names_the_cause(company, case):
    malformed_requests = list(build_malformed_requests(case.build_request(company)))

    responses = {description: send_request(company.admin, case, request) for description, request in malformed_requests}

    unexpected = {key: response.status_code for key, response in responses.items() if not response.is_client_error}
    assert unexpected == {}
    assert all(response.json()["code"] != "value_out_of_range" for response in responses.values())
