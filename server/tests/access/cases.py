"""Collects the `route_cases` module of every test package."""

import json
import re
from importlib import import_module
from pathlib import Path
from urllib.parse import quote

import pytest

from dev.databases import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
ROUTE_CASES = [
    case
    for path in sorted(Path(__file__).parent.parent.glob("*/route_cases.py"))
    for case in import_module(f"tests.{path.parent.name}.route_cases").ROUTE_CASES
]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case.operation)


def send_request(user, case, request):
    method, path = case.operation.split()
    options = {"params": request.query, "data": request.form, "files": request.files}
    path_values = {name: quote(str(value)) for name, value in request.path.items()}
    return user.request(method, path.format(**path_values), request.json, **options)
