"""Pure formulas over the lines of invoices and packing lists."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from seamport.core.decimals import ZERO, round_amount, round_half_up
from seamport.sales_orders.lines import Cell
from seamport.trade_docs.models import TradeDoc
from seamport.trade_docs.schemas import CartonRange, InvoiceLine, MismatchedCell

MEASURE_PLACES = 3
CUBIC_CM_PER_CBM = 1_000_000


@dataclass(frozen=True)
class PackingTotals:
    cartons: int
    total_qty: int
    net_kg: Decimal
    gross_kg: Decimal
    cbm: Decimal


def parse_invoice_lines(invoice: TradeDoc) -> list[InvoiceLine]:
    return [InvoiceLine.model_validate(line) for line in invoice.lines]


def parse_carton_ranges(packing_list: TradeDoc) -> list[CartonRange]:
    return [CartonRange.model_validate(line) for line in packing_list.lines]


def calculate_invoice_total(lines: Iterable[InvoiceLine], currency: str) -> Decimal:
    return sum((round_amount(line.qty * line.unit_price, currency) for line in lines), ZERO)


def calculate_range_totals(carton_range: CartonRange) -> PackingTotals:
    count = carton_range.carton_count
    carton_volume = carton_range.length_cm * carton_range.width_cm * carton_range.height_cm
    return PackingTotals(
        cartons=count,
        total_qty=count * sum(item.qty for item in carton_range.contents),
        net_kg=round_half_up(count * carton_range.net_kg, MEASURE_PLACES),
        gross_kg=round_half_up(count * carton_range.gross_kg, MEASURE_PLACES),
        cbm=round_half_up(count * carton_volume / CUBIC_CM_PER_CBM, MEASURE_PLACES),
    )


def calculate_packing_totals(ranges: Iterable[CartonRange]) -> PackingTotals:
    """Round per range and then sum, so that the printed rows add up to the printed total."""
    totals = [calculate_range_totals(carton_range) for carton_range in ranges]
    return PackingTotals(
        cartons=sum(total.cartons for total in totals),
        total_qty=sum(total.total_qty for total in totals),
        net_kg=sum((total.net_kg for total in totals), ZERO),
        gross_kg=sum((total.gross_kg for total in totals), ZERO),
        cbm=sum((total.cbm for total in totals), ZERO),
    )


def count_invoiced_pieces(lines: Iterable[InvoiceLine]) -> Counter[Cell]:
    pieces: Counter[Cell] = Counter()
    for line in lines:
        pieces[line.colour, line.size] += line.qty
    return pieces


def count_packed_pieces(ranges: Iterable[CartonRange]) -> Counter[Cell]:
    pieces: Counter[Cell] = Counter()
    for carton_range in ranges:
        for item in carton_range.contents:
            pieces[item.colour, item.size] += carton_range.carton_count * item.qty
    return pieces


def find_mismatched_cells(invoice: TradeDoc, packing_list: TradeDoc) -> list[MismatchedCell]:
    invoiced = count_invoiced_pieces(parse_invoice_lines(invoice))
    packed = count_packed_pieces(parse_carton_ranges(packing_list))
    return [
        MismatchedCell(colour=colour, size=size, invoiced_qty=invoiced[colour, size], packed_qty=packed[colour, size])
        for colour, size in invoiced | packed
        if invoiced[colour, size] != packed[colour, size]
    ]


def extend_axis(ordered_values: Sequence[str], values: Iterable[str]) -> list[str]:
    """Return `ordered_values` followed by the members of `values` that it lacks."""
    return list(dict.fromkeys([*ordered_values, *values]))
