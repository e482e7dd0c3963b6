from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import Party, PartyType
from seamport.base_data.schemas import PartyCreate, PartyQuery, PartyRead, PartyUpdate
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.pagination import Page, paginate
from seamport.core.records import find_replayed_record, get_record, insert_record, select_records, update_record
from seamport.core.search import match_search


def get_party(session: Session, actor: Actor, party_id: UUID, party_type: PartyType, *, field: str) -> Party:
    """Return the party that the request's `field` names. Raise 422 unless it has `party_type`."""
    party = get_record(session, actor, Party, party_id)
    if party.type is not party_type:
        raise RuleError(
            "wrong_party_type",
            f"{field} must name a {party_type}, got a {party.type}",
            {"name": party.name},
            field=field,
        )
    return party


def list_parties(session: Session, actor: Actor, query: PartyQuery) -> Page[PartyRead]:
    statement = select_records(actor, Party).where(
        Party.archived == query.archived, match_search(query.search, col(Party.name), col(Party.contact_name))
    )
    if query.type:
        statement = statement.where(Party.type == query.type)
    parties, next_cursor = paginate(session, statement, query, (col(Party.name), col(Party.id)))
    return Page(items=[PartyRead.model_validate(party) for party in parties], next_cursor=next_cursor)


def create_party(session: Session, actor: Actor, request: PartyCreate) -> Party:
    if party := find_replayed_record(session, actor, Party, request.id):
        return party
    return insert_record(session, actor, Party, **request.model_dump())


def update_party(session: Session, actor: Actor, party_id: UUID, request: PartyUpdate) -> Party:
    return update_record(get_record(session, actor, Party, party_id, lock=True), request)
