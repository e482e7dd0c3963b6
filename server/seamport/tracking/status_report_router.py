from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from seamport.core.database import SessionDep
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor
from seamport.sales_orders.models import SalesOrder
from seamport.tracking.status_report import render_status_report

router = APIRouter(tags=["tracking"])


@router.get("/orders/{id}/status-report/html", response_class=HTMLResponse)
def get_status_report_html(session: SessionDep, actor: CurrentActor, id: UUID) -> str:
    return render_status_report(session, actor, get_record(session, actor, SalesOrder, id))
