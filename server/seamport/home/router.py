from fastapi import APIRouter

from seamport.core.database import SessionDep
from seamport.home import service
from seamport.home.schemas import HomeRead
from seamport.identity.dependencies import CurrentActor

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(session: SessionDep, actor: CurrentActor) -> HomeRead:
    return service.get_home(session, actor)
