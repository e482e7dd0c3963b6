from uuid import UUID

from sqlmodel import Session, col
from sqlmodel.sql.expression import SelectOfScalar

from seamport.base_data.models import PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.errors import ConflictError, RuleError
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    acquire_advisory_lock,
    find_replayed_record,
    get_record,
    insert_record,
    select_records,
    update_record,
)
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.sales_plan.models import SalesTarget
from seamport.sales_plan.schemas import (
    PlanScope,
    SalesTargetCreate,
    SalesTargetQuery,
    SalesTargetRead,
    SalesTargetUpdate,
    YearTargets,
)


def resolve_scope_name(session: Session, actor: Actor, scope: PlanScope) -> str | None:
    """Validate `scope` and return the name of its customer or merchandiser, or None for the company."""
    customer = scope.customer_id and get_party(
        session, actor, scope.customer_id, PartyType.CUSTOMER, field="customerId"
    )
    owner = scope.owner_id and get_record(session, actor, User, scope.owner_id)
    if customer and owner:
        raise RuleError("target_scope_conflict", "customerId and ownerId are mutually exclusive", field="ownerId")
    subject = customer or owner
    return subject.name if subject else None


def select_scope_targets(actor: Actor, scope: PlanScope) -> SelectOfScalar[SalesTarget]:
    return select_records(actor, SalesTarget).where(
        SalesTarget.customer_id == scope.customer_id, SalesTarget.owner_id == scope.owner_id
    )


def list_targets(session: Session, actor: Actor, query: SalesTargetQuery) -> Page[SalesTargetRead]:
    is_scoped = query.customer_id or query.owner_id
    statement = select_scope_targets(actor, query) if is_scoped else select_records(actor, SalesTarget)
    statement = statement.where(match_search(query.search, col(SalesTarget.period)))
    if query.year:
        statement = statement.where(col(SalesTarget.period).startswith(str(query.year)))
    targets, next_cursor = paginate(session, statement, query, (col(SalesTarget.period), col(SalesTarget.id)))
    return Page(items=[SalesTargetRead.model_validate(target) for target in targets], next_cursor=next_cursor)


def create_target(session: Session, actor: Actor, request: SalesTargetCreate) -> SalesTarget:
    if target := find_replayed_record(session, actor, SalesTarget, request.id):
        return target
    resolve_scope_name(session, actor, request)
    _lock_targets(session, actor)
    if session.exec(select_scope_targets(actor, request).where(SalesTarget.period == request.period)).first():
        raise ConflictError("target_exists", f"period {request.period} already has a target in this scope")
    return insert_record(session, actor, SalesTarget, **request.model_dump())


def update_target(session: Session, actor: Actor, target_id: UUID, request: SalesTargetUpdate) -> SalesTarget:
    _lock_targets(session, actor)
    return update_record(get_record(session, actor, SalesTarget, target_id), request)


def replace_year_targets(session: Session, actor: Actor, request: YearTargets) -> None:
    resolve_scope_name(session, actor, request)
    new_targets = {target.period: target for target in request.targets}
    if len(new_targets) < len(request.targets) or any(not key.startswith(str(request.year)) for key in new_targets):
        raise RuleError("target_periods_invalid", f"targets must be distinct months of {request.year}", field="targets")
    _lock_targets(session, actor)
    statement = select_scope_targets(actor, request).where(col(SalesTarget.period).startswith(str(request.year)))
    for stored in session.exec(statement).all():
        if new_target := new_targets.pop(stored.period, None):
            stored.sqlmodel_update({**new_target.model_dump(), "version": stored.version + 1})
        else:
            session.delete(stored)
    scope = {"customer_id": request.customer_id, "owner_id": request.owner_id}
    for new_target in new_targets.values():
        insert_record(session, actor, SalesTarget, **scope, **new_target.model_dump())


def _lock_targets(session: Session, actor: Actor) -> None:
    acquire_advisory_lock(session, f"sales_targets:{actor.company_id}")
