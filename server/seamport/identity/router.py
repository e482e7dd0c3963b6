from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from seamport.core.database import SessionDep
from seamport.core.decimals import DecimalString
from seamport.core.dependencies import SettingsDep
from seamport.core.exchange_rates import get_last_exchange_rates
from seamport.core.pagination import ListQuery, Page
from seamport.core.records import get_record
from seamport.identity import authentication, companies, invites, service
from seamport.identity.dependencies import AdminActor, CurrentActor
from seamport.identity.models import User
from seamport.identity.schemas import (
    CompanyRead,
    CompanyUpdate,
    InviteCreate,
    InviteRead,
    SignInCodeRead,
    UserListQuery,
    UserRead,
    UserUpdate,
)
from seamport.workflows.companies import update_company_settings

router = APIRouter(tags=["identity"])


@router.get("/company")
def get_company(session: SessionDep, actor: CurrentActor) -> CompanyRead:
    return CompanyRead.model_validate(companies.get_company(session, actor))


@router.patch("/company")
def update_company(session: SessionDep, actor: AdminActor, body: CompanyUpdate) -> CompanyRead:
    return CompanyRead.model_validate(update_company_settings(session, actor, body))


@router.get("/exchange-rates")
def get_exchange_rates(session: SessionDep, actor: CurrentActor) -> dict[str, DecimalString]:
    """Return the last exchange rate that the company used, by currency."""
    return get_last_exchange_rates(session, actor)


@router.get("/users")
def list_users(session: SessionDep, actor: CurrentActor, query: Annotated[UserListQuery, Query()]) -> Page[UserRead]:
    return service.list_users(session, actor, query)


@router.get("/users/{id}")
def get_user(session: SessionDep, actor: CurrentActor, id: UUID) -> UserRead:
    return UserRead.model_validate(get_record(session, actor, User, id))


@router.patch("/users/{id}")
def update_user(session: SessionDep, actor: AdminActor, id: UUID, body: UserUpdate) -> UserRead:
    return UserRead.model_validate(service.update_user(session, actor, id, body))


@router.post("/users/{id}/sign-in-code")
def issue_sign_in_code(session: SessionDep, settings: SettingsDep, actor: AdminActor, id: UUID) -> SignInCodeRead:
    return authentication.issue_sign_in_code(settings, get_record(session, actor, User, id, lock=True))


@router.post("/invites", status_code=201)
def create_invite(session: SessionDep, actor: AdminActor, body: InviteCreate) -> InviteRead:
    return InviteRead.model_validate(invites.create_invite(session, actor, body))


@router.get("/invites")
def list_invites(session: SessionDep, actor: AdminActor, query: Annotated[ListQuery, Query()]) -> Page[InviteRead]:
    return invites.list_open_invites(session, actor, query)


@router.post("/invites/{id}/revoke")
def revoke_invite(session: SessionDep, actor: AdminActor, id: UUID) -> InviteRead:
    return InviteRead.model_validate(invites.revoke_invite(session, actor, id))
