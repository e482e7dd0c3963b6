"""Collects the `route_cases` module of every test package."""

import re
from importlib import import_module
from pathlib import Path

import pytest

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
ROUTE_CASES = [
    case
    for path in sorted(Path(__file__).parent.parent.glob("*/route_cases.py"))
    for case in import_module(f"tests.{path.parent.name}.route_cases").ROUTE_CASES
]
for_each_case = pytest.mark.parametrize("case", ROUTE_CASES, ids=lambda case: case.operation)


def send_request(user, case, request):
    method, path = case.operation.split()
    options = {"params": request.query, "data": request.form, "files": request.files}
    return user.request(method, path.format(**request.path), request.json, **options)
