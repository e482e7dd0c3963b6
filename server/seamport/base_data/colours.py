from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import Colour
from seamport.base_data.schemas import BaseDataQuery, ColourCreate, ColourRead, ColourUpdate
from seamport.core.actor import Actor
from seamport.core.pagination import Page, paginate
from seamport.core.records import find_replayed_record, get_record, insert_record, select_records, update_record
from seamport.core.search import match_search
from seamport.core.uniqueness import validate_unique_text

DEFAULT_COLOURS = (
    ("Black", "黑色", "#1A1A1A"),
    ("White", "白色", "#FFFFFF"),
    ("Navy", "藏青", "#22335B"),
    ("Grey", "灰色", "#9A9DA3"),
    ("Red", "红色", "#C62828"),
    ("Blue", "蓝色", "#2F6FC1"),
    ("Green", "绿色", "#3F7D4E"),
    ("Beige", "米色", "#DCCBAE"),
    ("Khaki", "卡其", "#A8956B"),
    ("Pink", "粉色", "#EBA8B8"),
)


def list_colours(session: Session, actor: Actor, query: BaseDataQuery) -> Page[ColourRead]:
    statement = select_records(actor, Colour).where(
        Colour.archived == query.archived, match_search(query.search, col(Colour.name), col(Colour.chinese_name))
    )
    colours, next_cursor = paginate(session, statement, query, (col(Colour.name), col(Colour.id)))
    return Page(items=[ColourRead.model_validate(colour) for colour in colours], next_cursor=next_cursor)


def create_colour(session: Session, actor: Actor, request: ColourCreate) -> Colour:
    if colour := find_replayed_record(session, actor, Colour, request.id):
        return colour
    validate_unique_text(session, actor, Colour, col(Colour.name), request.name, field="name")
    return insert_record(session, actor, Colour, **request.model_dump())


def update_colour(session: Session, actor: Actor, colour_id: UUID, request: ColourUpdate) -> Colour:
    colour = get_record(session, actor, Colour, colour_id, lock=True)
    if request.name:
        validate_unique_text(session, actor, Colour, col(Colour.name), request.name, record=colour, field="name")
    return update_record(colour, request)


def create_default_colours(session: Session, actor: Actor) -> None:
    for name, chinese_name, hex_colour in DEFAULT_COLOURS:
        insert_record(session, actor, Colour, name=name, chinese_name=chinese_name, hex=hex_colour)
