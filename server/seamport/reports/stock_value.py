from sqlalchemy import select
from sqlmodel import Session, col

from seamport.base_data.models import Material, MaterialKind
from seamport.core.actor import Actor
from seamport.core.decimals import ZERO, round_amount
from seamport.core.rows import fetch_rows
from seamport.inventory.models import StockBalance
from seamport.reports.schemas import StockValueReport, StockValueRow


def build_stock_value_report(session: Session, actor: Actor) -> StockValueReport:
    """Return each material in stock at its moving average cost, most valuable first."""
    statement = (
        select(
            col(StockBalance.material_id),
            col(Material.code),
            col(Material.name),
            col(Material.kind),
            col(Material.unit),
            col(StockBalance.on_hand),
            col(StockBalance.avg_cost),
            col(StockBalance.stock_value),
        )
        .join(Material, col(Material.id) == StockBalance.material_id)
        .where(col(StockBalance.company_id) == actor.company_id, col(StockBalance.on_hand) > ZERO)
        .order_by(col(StockBalance.stock_value).desc(), col(Material.code))
    )
    rows = [StockValueRow(**row._asdict()) for row in fetch_rows(session, statement)]
    amounts = dict.fromkeys(MaterialKind, round_amount(ZERO, actor.base_currency))
    for row in rows:
        amounts[row.kind] += row.stock_value
    return StockValueReport(
        total_amount=sum(amounts.values(), ZERO),
        fabric_amount=amounts[MaterialKind.FABRIC],
        trim_amount=amounts[MaterialKind.TRIM],
        rows=rows,
    )
