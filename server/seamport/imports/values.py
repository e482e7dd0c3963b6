"""Converts cell values to text and numbers. A value with two possible meanings raises `RuleError`."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from seamport.core.decimals import QUANTITY_PLACES, format_decimal, round_half_up
from seamport.core.errors import RuleError
from seamport.imports.sheets import CellValue

ERROR_VALUES = frozenset({"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!"})
BLANK_NUMBERS = frozenset({"-", "–", "—", "/"})
MONTHS = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
# How spreadsheets write a date to CSV: 4-Mar, Mar-04, 3月4日, 2027/3/4, 04.03.2027.
DATE_PATTERN = re.compile(
    rf"\d{{1,2}}[-. ]+({MONTHS})\w*|({MONTHS})\w*[-. ]+\d{{1,2}}|\d+月\d+日"
    r"|20\d\d[-/.]\d{1,2}[-/.]\d{1,2}|\d{1,2}[-/.]\d{1,2}[-/.]20\d\d",
    re.IGNORECASE,
)
SCIENTIFIC_PATTERN = re.compile(r"\d([.,]\d+)?E[+-]\d\d")
CURRENCY_PATTERN = re.compile(r"US\$|[$€£¥元]|\b(USD|EUR|GBP|CNY|RMB)", re.IGNORECASE)
NUMBER_PATTERNS = {
    ".": re.compile(r"-?(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?"),
    ",": re.compile(r"-?(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?"),
}


def format_cell(value: CellValue) -> str:
    """Return `value` as the user sees it: `2001`, not `2001.0`."""
    if isinstance(value, Decimal):
        return format_decimal(value.normalize())
    return "" if value is None else str(value).removesuffix(" 00:00:00")


def is_date(value: CellValue) -> bool:
    if isinstance(value, str):
        return DATE_PATTERN.fullmatch(value) is not None
    return value is not None and not isinstance(value, Decimal)


def parse_text(value: CellValue) -> str:
    text = format_cell(value)
    if text in ERROR_VALUES:
        raise RuleError("import_formula_error", f"The cell holds the formula error {text}", {"value": text})
    return text


def parse_code(value: CellValue) -> str:
    """Parse a size, code or number that a spreadsheet may have converted, losing what was typed."""
    text = parse_text(value)
    if is_date(value):
        raise RuleError(
            "import_date_found", f"{text} is a date; format the cell as text and retype it", {"value": text}
        )
    if SCIENTIFIC_PATTERN.fullmatch(text):
        raise RuleError("import_digits_lost", f"{text} has lost digits; format the cell as text", {"value": text})
    return text


def _read_number_candidates(text: str) -> dict[str, Decimal]:
    """Return the value of `text` for each decimal mark with which it is well formed."""
    digits = CURRENCY_PATTERN.sub("", unicodedata.normalize("NFKC", text)).replace("’", "'").strip()
    return {
        mark: Decimal(re.sub(rf"[^0-9\-{mark}]", "", digits).replace(mark, "."))
        for mark, pattern in NUMBER_PATTERNS.items()
        if re.search("[0-9]", digits) and pattern.fullmatch(digits)
    }


def find_decimal_mark(values: Iterable[CellValue], may_use_decimal_comma: bool) -> str | None:
    """Return the decimal mark that the unambiguous numbers among `values` use, or None if it cannot be known."""
    texts = (value for value in values if isinstance(value, str) and not value.isdigit())
    marks = {mark for candidates in map(_read_number_candidates, texts) if len(candidates) == 1 for mark in candidates}
    if not marks:
        return None if may_use_decimal_comma else "."
    return marks.pop() if len(marks) == 1 else None


def parse_decimal(value: CellValue, decimal_mark: str | None) -> Decimal | None:
    if isinstance(value, Decimal):
        # A formula's result may have more decimals than are displayed or stored.
        return value if value == value.to_integral() else round_half_up(value, QUANTITY_PLACES).normalize()
    text = parse_text(value)
    if not text or text in BLANK_NUMBERS:
        return None
    if SCIENTIFIC_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    candidates = _read_number_candidates(text)
    if not candidates:
        raise RuleError("import_not_a_number", f"{text!r} is not a number", {"value": text})
    if len(set(candidates.values())) == 1:
        return next(iter(candidates.values()))
    if decimal_mark is None:
        raise RuleError(
            "import_ambiguous_number", f"The separator in {text!r} may mark thousands or decimals", {"value": text}
        )
    return candidates[decimal_mark]


def parse_integer(value: CellValue, decimal_mark: str | None) -> int | None:
    # Nobody writes a count with three decimals after a comma, so `1,200` is 1200 whatever the decimal mark.
    is_grouped = isinstance(value, str) and re.fullmatch(r"[1-9]\d{0,2},\d{3}", value)
    number = parse_decimal(value, "." if is_grouped else decimal_mark)
    if number is None:
        return None
    if number < 0 or number != int(number):
        text = format_cell(value)
        raise RuleError("import_not_an_integer", f"{text!r} is not a whole number of zero or more", {"value": text})
    return int(number)
