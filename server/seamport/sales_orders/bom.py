"""The order's own copy of a bill of materials."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.base_data.models import Material
from seamport.core.models import BomLineRow
from seamport.sales_orders.formulas import count_matching_pieces
from seamport.sales_orders.models import OrderBomLine, SalesOrder
from seamport.sales_orders.schemas import OrderBomLineRead, OrderLineInput
from seamport.samples.models import SampleBomLine


def list_order_bom(session: Session, order_id: UUID) -> Sequence[OrderBomLine]:
    statement = select(OrderBomLine).where(OrderBomLine.order_id == order_id).order_by(col(OrderBomLine.position))
    return session.exec(statement).all()


def list_sample_bom(session: Session, sample_id: UUID | None) -> Sequence[SampleBomLine]:
    if sample_id is None:
        return []
    statement = select(SampleBomLine).where(SampleBomLine.sample_id == sample_id).order_by(col(SampleBomLine.position))
    return session.exec(statement).all()


def insert_order_bom(
    session: Session, order: SalesOrder, bom: Sequence[BomLineRow], lines: Sequence[OrderLineInput]
) -> None:
    session.add_all(
        OrderBomLine(
            company_id=order.company_id,
            order_id=order.id,
            position=position,
            material_id=bom_line.material_id,
            usage_per_piece=bom_line.usage_per_piece,
            wastage_pct=bom_line.wastage_pct,
            colours=bom_line.colours,
            sizes=bom_line.sizes,
            piece_count=count_matching_pieces(lines, bom_line.colours, bom_line.sizes),
        )
        for position, bom_line in enumerate(bom)
    )


def update_piece_counts(session: Session, order: SalesOrder, lines: Sequence[OrderLineInput]) -> None:
    for bom_line in list_order_bom(session, order.id):
        bom_line.piece_count = count_matching_pieces(lines, bom_line.colours, bom_line.sizes)


def build_order_bom_reads(session: Session, order_id: UUID) -> list[OrderBomLineRead]:
    statement = (
        select(OrderBomLine, Material)
        .join(Material, col(Material.id) == OrderBomLine.material_id)
        .where(OrderBomLine.order_id == order_id)
        .order_by(col(OrderBomLine.position))
    )
    return [OrderBomLineRead.from_row(line, material=material) for line, material in session.exec(statement)]
