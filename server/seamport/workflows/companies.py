from sqlmodel import Session, select

from seamport.base_data.colours import create_default_colours
from seamport.base_data.sizes import create_default_sizes
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.models import DocumentCounter
from seamport.core.records import select_records
from seamport.core.settings import Settings
from seamport.identity.authentication import build_actor
from seamport.identity.companies import create_company, update_company
from seamport.identity.models import Company, User
from seamport.identity.schemas import CompanyUpdate, RegisterRequest
from seamport.inventory.models import StockMovement


def register_company(session: Session, settings: Settings, request: RegisterRequest) -> User:
    """Create a company with its default base data, and return its administrator."""
    company, administrator = create_company(session, settings, request)
    actor = build_actor(administrator, company)
    create_default_sizes(session, actor)
    create_default_colours(session, actor)
    return administrator


def update_company_settings(session: Session, actor: Actor, request: CompanyUpdate) -> Company:
    if request.base_currency not in (None, actor.base_currency) and _has_documents(session, actor):
        raise RuleError("base_currency_fixed", "baseCurrency is fixed once a document exists", field="baseCurrency")
    return update_company(session, actor, request)


def _has_documents(session: Session, actor: Actor) -> bool:
    has_numbered_document = select(DocumentCounter).where(DocumentCounter.company_id == actor.company_id).exists()
    has_stock_movement = select_records(actor, StockMovement).exists()
    return session.exec(select(has_numbered_document | has_stock_movement)).one()
