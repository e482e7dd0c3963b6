"""Enforces the package levels that docs/architecture.md describes."""

import ast
from pathlib import Path

import pytest

SOURCE_DIRECTORY = Path(__file__).parent.parent / "seamport"
PACKAGES_BY_LEVEL = [
    {"core"},
    {"identity"},
    {"base_data", "notifications", "activity"},
    {"approvals", "samples", "tasks", "work_logs"},
    {"sales_orders"},
    {"follow_up"},
    {"inventory", "production", "ledger"},
    {"purchasing", "shipments", "payroll"},
    {"costing", "sales_plan", "trade_docs", "letters_of_credit", "customs"},
    {"tracking", "reports", "home"},
    {"workflows"},
    {"imports", "exports"},
]
LEVELS = {package: level for level, packages in enumerate(PACKAGES_BY_LEVEL) for package in packages}


def list_imported_modules(path):
    """Yield `(package, module)` for each `from seamport...` import in `path`."""
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.ImportFrom) and node.module.startswith("seamport."):
            _, package, *modules = node.module.split(".")
            for module in modules[:1] or [alias.name for alias in node.names]:
                yield package, module


def is_import_allowed(path, package, module):
    own_package = path.parent.name
    if module.endswith("router"):
        return False
    if path.stem == "models":
        return package == "core"
    if path.stem.endswith("router") or module == "models" or package == own_package:
        return True
    return LEVELS[package] < LEVELS[own_package]


@pytest.mark.parametrize("package", sorted(path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")))
def test_package_imports_only_lower_levels(package):
    violations = [
        f"{path.name} imports {'.'.join(imported)}"
        for path in (SOURCE_DIRECTORY / package).glob("*.py")
        for imported in list_imported_modules(path)
        if not is_import_allowed(path, *imported)
    ]

    assert violations == []
