from uuid import UUID

from sqlmodel import Session, col, func, select

from seamport.base_data.models import Size
from seamport.base_data.schemas import BaseDataQuery, SizeCreate, SizeRead, SizeUpdate
from seamport.core.actor import Actor
from seamport.core.pagination import Page, paginate
from seamport.core.records import find_replayed_record, get_record, insert_record, select_records, update_record
from seamport.core.search import match_search
from seamport.core.uniqueness import validate_unique_text

DEFAULT_SIZES = ("XS", "S", "M", "L", "XL", "XXL", "3XL", "One size")
# Positions leave gaps, so that a size can be inserted without renumbering the others.
POSITION_STEP = 10


def list_sizes(session: Session, actor: Actor, query: BaseDataQuery) -> Page[SizeRead]:
    statement = select_records(actor, Size).where(
        Size.archived == query.archived, match_search(query.search, col(Size.name))
    )
    sizes, next_cursor = paginate(session, statement, query, (col(Size.position), col(Size.id)))
    return Page(items=[SizeRead.model_validate(size) for size in sizes], next_cursor=next_cursor)


def create_size(session: Session, actor: Actor, request: SizeCreate) -> Size:
    if size := find_replayed_record(session, actor, Size, request.id):
        return size
    validate_unique_text(session, actor, Size, col(Size.name), request.name, field="name")
    position = _get_next_position(session, actor) if request.position is None else request.position
    return insert_record(session, actor, Size, id=request.id, name=request.name, position=position)


def update_size(session: Session, actor: Actor, size_id: UUID, request: SizeUpdate) -> Size:
    size = get_record(session, actor, Size, size_id, lock=True)
    if request.name:
        validate_unique_text(session, actor, Size, col(Size.name), request.name, record=size, field="name")
    return update_record(size, request)


def create_default_sizes(session: Session, actor: Actor) -> None:
    for index, name in enumerate(DEFAULT_SIZES, start=1):
        insert_record(session, actor, Size, name=name, position=index * POSITION_STEP)


def _get_next_position(session: Session, actor: Actor) -> int:
    last_position = session.exec(select(func.max(Size.position)).where(Size.company_id == actor.company_id)).one()
    return (last_position or 0) + POSITION_STEP
