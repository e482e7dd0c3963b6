from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from seamport.core.database import SessionDep
from seamport.core.records import get_record
from seamport.identity.dependencies import CurrentActor
from seamport.purchasing.models import PurchaseOrder
from seamport.purchasing.printout import render_purchase_order

router = APIRouter(tags=["purchasing"])


@router.get("/purchase-orders/{id}/html", response_class=HTMLResponse)
def get_purchase_order_html(session: SessionDep, actor: CurrentActor, id: UUID) -> str:
    return render_purchase_order(session, actor, get_record(session, actor, PurchaseOrder, id))
