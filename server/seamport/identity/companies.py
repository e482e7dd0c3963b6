from sqlmodel import Session, select

from seamport.core.actor import Actor, Role
from seamport.core.errors import ForbiddenError
from seamport.core.records import (
    acquire_advisory_lock,
    validate_version,
)
from seamport.core.settings import Settings
from seamport.identity.models import Company, User
from seamport.identity.schemas import (
    CompanyUpdate,
    RegisterRequest,
)
from seamport.identity.service import create_user


def create_company(session: Session, settings: Settings, request: RegisterRequest) -> tuple[Company, User]:
    """Create a company and its first administrator."""
    if not settings.open_registration:
        acquire_advisory_lock(session, "registration")
        if session.exec(select(Company.id).limit(1)).first():
            raise ForbiddenError("registration_closed", "This server already hosts a company; join with an invite code")
    company = Company(name=request.company_name, base_currency=request.base_currency, time_zone=request.time_zone)
    session.add(company)
    session.flush()
    return company, create_user(session, settings, company.id, Role.ADMIN, request)


def get_company(session: Session, actor: Actor) -> Company:
    return session.get_one(Company, actor.company_id)


def update_company(session: Session, actor: Actor, request: CompanyUpdate) -> Company:
    company = session.get_one(Company, actor.company_id, with_for_update={"key_share": True}, populate_existing=True)
    validate_version(company.version, request.version)
    return company.sqlmodel_update({**request.get_changes(), "version": company.version + 1})
