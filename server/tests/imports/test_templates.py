import io

import pytest
from openpyxl import load_workbook

from tests.imports.factories import import_file, save_workbook


@pytest.mark.parametrize("language", ["en", "zh"])
@pytest.mark.parametrize(
    ("kind", "row"),
    [
        ("materials", ["007", "Zip", "trim", "pcs"]),
        ("customers", ["Nordvik", "USD"]),
        ("suppliers", ["Keqiao", "CNY"]),
        ("workers", ["Zhang", "Line 1", 2]),
    ],
)
def test_filled_template_is_read_completely(company, language, kind, row):
    company.admin.patch("/auth/me", {"language": language})
    workbook = load_workbook(io.BytesIO(company.admin.request("GET", f"/imports/{kind}/template").content))
    workbook.active.append(row)

    preview = import_file(company, f"{kind}/preview", save_workbook(workbook))

    assert (preview["createdCount"], preview["ignoredColumns"]) == (1, [])
