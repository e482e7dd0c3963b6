"""Reads an order's history and adds comments to it."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from seamport.activity.models import ActivityEntry
from seamport.activity.schemas import ActivityEntryRead, ActivityQuery, ActivityScope, CommentCreate
from seamport.core.actor import Actor
from seamport.core.pagination import Page, paginate
from seamport.core.records import find_replayed_record, get_record, get_records, insert_record, select_records
from seamport.core.search import match_search
from seamport.identity.models import User
from seamport.sales_orders.models import SalesOrder

COMMENT_CODE = "comment"
# An order in production has hundreds of these, which would bury its other entries.
ROUTINE_CODES = ("output_recorded", "material_issued")


def build_activity_reads(session: Session, actor: Actor, entries: Sequence[ActivityEntry]) -> list[ActivityEntryRead]:
    users = get_records(session, actor, User, (entry.created_by_id for entry in entries))
    return [
        ActivityEntryRead.from_row(
            entry,
            params=entry.params | (entry.price_params if actor.can_read_prices else dict.fromkeys(entry.price_params)),
            created_by_name=users[entry.created_by_id].name,
        )
        for entry in entries
    ]


def list_activity(session: Session, actor: Actor, order_id: UUID, query: ActivityQuery) -> Page[ActivityEntryRead]:
    """Return the history newest first. `query.search` matches the text of comments."""
    order = get_record(session, actor, SalesOrder, order_id)
    statement = select_records(actor, ActivityEntry).where(
        ActivityEntry.order_id == order.id, match_search(query.search, col(ActivityEntry.params)["text"].astext)
    )
    if query.scope is ActivityScope.HIGHLIGHTS:
        statement = statement.where(col(ActivityEntry.code).not_in(ROUTINE_CODES))
    elif query.scope is ActivityScope.COMMENTS:
        statement = statement.where(ActivityEntry.code == COMMENT_CODE)
    entries, next_cursor = paginate(session, statement, query, (col(ActivityEntry.sequence),), descending=True)
    return Page(items=build_activity_reads(session, actor, entries), next_cursor=next_cursor)


def create_comment(session: Session, actor: Actor, order_id: UUID, request: CommentCreate) -> ActivityEntry:
    """Add a comment. An ended order accepts one too, because a comment changes none of its figures."""
    if entry := find_replayed_record(session, actor, ActivityEntry, request.id):
        return entry
    order = get_record(session, actor, SalesOrder, order_id)
    return insert_record(
        session,
        actor,
        ActivityEntry,
        id=request.id,
        order_id=order.id,
        code=COMMENT_CODE,
        params={"text": request.text},
        price_params={},
    )
