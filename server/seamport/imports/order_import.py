"""Reads a customer's order file into orders that are matched to samples. It stores nothing."""

from collections.abc import Mapping, Sequence

from sqlmodel import Session, select

from seamport.base_data.models import Colour, Party, Size
from seamport.core.actor import Actor
from seamport.core.errors import RuleError, TooLargeError
from seamport.core.records import get_record, select_records
from seamport.imports.headers import find_headers
from seamport.imports.order_layout import ORDER_COLUMNS, find_order_layout
from seamport.imports.order_rows import OrderSheetReader
from seamport.imports.schemas import ImportedOrder, ImportIssue, OrderImportPreview
from seamport.imports.sheets import Sheet
from seamport.imports.tables import raise_issues
from seamport.sales_orders.schemas import MAX_ORDER_LINES
from seamport.samples.models import Sample


def preview_order_import(session: Session, actor: Actor, sheets: Sequence[Sheet]) -> OrderImportPreview:
    samples = {sample.style_no.lower(): sample for sample in session.exec(select_records(actor, Sample))}
    company_sizes = session.exec(select(Size.name).where(Size.company_id == actor.company_id)).all()
    sample_sizes = (size for sample in samples.values() for size in sample.sizes)
    known_sizes = {size.lower() for size in (*company_sizes, *sample_sizes)}

    issues: list[ImportIssue] = []
    preview = OrderImportPreview(orders=[], warnings=[], ignored_columns=[])
    for sheet, header in find_headers(sheets, ORDER_COLUMNS):
        layout = find_order_layout(sheet, header, known_sizes, issues)
        preview.orders += OrderSheetReader(layout, preview.warnings).read_orders()
        preview.ignored_columns += layout.table.list_ignored_columns(layout.qty_indexes)
    raise_issues(issues)
    if not preview.orders:
        raise RuleError("import_empty", "file has no quantities below its header")

    colours = session.exec(select_records(actor, Colour))
    chinese_names = {colour.name.lower(): colour.chinese_name for colour in colours}
    for order in preview.orders:
        if len(order.lines) > MAX_ORDER_LINES:
            raise TooLargeError(
                "import_too_many_lines", f"An order exceeds {MAX_ORDER_LINES} lines", {"limit": MAX_ORDER_LINES}
            )
        _match_sample(order, samples.get((order.style_no or "").lower()), chinese_names)
        if order.customer_id:
            order.currency = get_record(session, actor, Party, order.customer_id).currency
    preview.ignored_columns = list(dict.fromkeys(preview.ignored_columns))
    return preview


def _match_sample(order: ImportedOrder, sample: Sample | None, chinese_names: Mapping[str, str]) -> None:
    """Give each colour and size one spelling: the sample's, because its bill of materials refers to them by name."""
    colours: dict[str, str] = {}
    sizes: dict[str, str] = {}
    if sample:
        order.sample_id, order.style_name = sample.id, sample.name
        order.cover_photo_id, order.customer_id = sample.cover_photo_id, sample.customer_id
        colours = {chinese_names.get(colour.lower(), ""): colour for colour in sample.colours}
        colours |= {colour.lower(): colour for colour in sample.colours}
        sizes = {size.lower(): size for size in sample.sizes}
    for line in order.lines:
        line.colour = colours.setdefault(line.colour.lower(), line.colour)
        line.size = sizes.setdefault(line.size.lower(), line.size)
