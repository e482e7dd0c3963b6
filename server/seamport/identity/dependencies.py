"""Route dependencies that authenticate the bearer token and check the role. An administrator passes every check."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from seamport.core.actor import Actor, Role
from seamport.core.changes import set_session_company
from seamport.core.database import SessionDep
from seamport.core.dependencies import SettingsDep
from seamport.core.errors import UnauthorizedError
from seamport.identity.authentication import authenticate_token

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "The Authorization header must carry a bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_actor(token: BearerToken, session: SessionDep, settings: SettingsDep) -> Actor:
    actor = authenticate_token(session, settings, token)
    set_session_company(session, actor.company_id)
    return actor


CurrentActor = Annotated[Actor, Depends(get_actor)]


def require_role(*roles: Role) -> Callable[[Actor], Awaitable[Actor]]:
    async def get_authorized_actor(actor: CurrentActor) -> Actor:
        actor.require_role(*roles)
        return actor

    return get_authorized_actor


AdminActor = Annotated[Actor, Depends(require_role(Role.ADMIN))]
SalesActor = Annotated[Actor, Depends(require_role(Role.SALES))]
BuyerActor = Annotated[Actor, Depends(require_role(Role.BUYER))]
WarehouseActor = Annotated[Actor, Depends(require_role(Role.WAREHOUSE))]
ProductionActor = Annotated[Actor, Depends(require_role(Role.PRODUCTION))]
FinanceActor = Annotated[Actor, Depends(require_role(Role.FINANCE))]
SalesOrFinanceActor = Annotated[Actor, Depends(require_role(Role.SALES, Role.FINANCE))]
BuyerOrWarehouseActor = Annotated[Actor, Depends(require_role(Role.BUYER, Role.WAREHOUSE))]
