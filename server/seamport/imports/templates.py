from seamport.core.actor import Language
from seamport.core.spreadsheets import CellFormat, SheetColumn, write_workbook
from seamport.imports.base_data_columns import COLUMNS
from seamport.imports.base_data_rows import DECIMAL_KEYS
from seamport.imports.schemas import ImportKind

KIND_HINTS = (" (fabric or trim)", "（面料或辅料）")


def build_template(kind: ImportKind, language: Language) -> bytes:
    """Return an empty workbook whose text columns are formatted as text, so that codes keep their leading zeros."""
    columns = []
    for column in COLUMNS[kind]:
        hints = KIND_HINTS if column.key == "kind" else ("", "")
        english, chinese = (
            f"{header}{hint}{' *' * column.is_required}" for header, hint in zip(column.headers, hints, strict=False)
        )
        columns.append(
            SheetColumn(english, chinese, CellFormat.NUMBER if column.key in DECIMAL_KEYS else CellFormat.TEXT)
        )
    return write_workbook(columns, [], language)
