import io
from pathlib import Path

from openpyxl import Workbook

from tests.support.api import parse_success

SAMPLE_DIRECTORY = Path(__file__).with_name("samples")


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def build_csv(*lines, encoding="utf-8"):
    return "\r\n".join(lines).encode(encoding)


def build_xlsx(*rows, merged_ranges=(), number_formats=None):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for cell_range in merged_ranges:
        workbook.active.merge_cells(cell_range)
    for cell, number_format in (number_formats or {}).items():
        workbook.active[cell].number_format = number_format
    return save_workbook(workbook)


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(company, path, content):
    return company.admin.request("POST", f"/imports/{path}", files={"file": ("upload", content)})


def import_file(company, path, content):
    return parse_success(upload_file(company, path, content))


def get_issues(response):
    """Return the `(cell, code)` pairs of an `import_invalid` error."""
    assert response.json().get("code") == "import_invalid", response.text
    return [(f"{issue['column']}{issue['row']}", issue["code"]) for issue in response.json()["params"]["issues"]]
