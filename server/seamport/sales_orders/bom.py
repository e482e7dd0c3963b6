"""The order's own copy of a bill of materials."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from seamport.core.models import BomLineRow
from seamport.sales_orders.formulas import count_matching_pieces
from seamport.sales_orders.models import OrderBomLine, SalesOrder
from seamport.sales_orders.schemas import OrderLineInput
from seamport.samples.schemas import BomLineInput


def list_order_bom(session: Session, order_id: UUID) -> Sequence[OrderBomLine]:
    statement = select(OrderBomLine).where(OrderBomLine.order_id == order_id).order_by(col(OrderBomLine.position))
    return session.exec(statement).all()


def insert_order_bom(
    session: Session, order: SalesOrder, bom: Sequence[BomLineRow | BomLineInput], lines: Sequence[OrderLineInput]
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


def replace_order_bom(
    session: Session, order: SalesOrder, bom: Sequence[BomLineRow | BomLineInput], lines: Sequence[OrderLineInput]
) -> None:
    session.exec(delete(OrderBomLine).where(col(OrderBomLine.order_id) == order.id))
    insert_order_bom(session, order, bom, lines)
