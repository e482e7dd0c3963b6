from fastapi import APIRouter
from sqlmodel import select

from seamport.core.database import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, name="probe_health")
def check_health(session: SessionDep) -> None:
    session.exec(select(1)).one()
