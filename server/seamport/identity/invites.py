from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.actor import Actor
from seamport.core.clock import get_now
from seamport.core.errors import RuleError
from seamport.core.pagination import ListQuery, Page, paginate
from seamport.core.records import (
    find_replayed_record,
    get_record,
    insert_record,
    select_records,
)
from seamport.core.search import match_search
from seamport.core.settings import Settings
from seamport.identity.credentials import generate_code
from seamport.identity.models import Invite, User
from seamport.identity.schemas import (
    InviteCreate,
    InviteRead,
    JoinRequest,
)
from seamport.identity.service import create_user

INVITE_LIFETIME = timedelta(days=7)


def create_invite(session: Session, actor: Actor, request: InviteCreate) -> Invite:
    if invite := find_replayed_record(session, actor, Invite, request.id):
        return invite
    expires_at = get_now() + INVITE_LIFETIME
    return insert_record(session, actor, Invite, **request.model_dump(), code=generate_code(), expires_at=expires_at)


def list_open_invites(session: Session, actor: Actor, query: ListQuery) -> Page[InviteRead]:
    statement = select_records(actor, Invite).where(
        col(Invite.used_by_id).is_(None), Invite.expires_at > get_now(), match_search(query.search, col(Invite.code))
    )
    sort_columns = (col(Invite.created_at), col(Invite.id))
    invites, next_cursor = paginate(session, statement, query, sort_columns, descending=True)
    return Page(items=[InviteRead.model_validate(invite) for invite in invites], next_cursor=next_cursor)


def revoke_invite(session: Session, actor: Actor, invite_id: UUID) -> Invite:
    invite = get_record(session, actor, Invite, invite_id, lock=True)
    invite.expires_at = min(invite.expires_at, get_now())
    return invite


def join_company(session: Session, settings: Settings, request: JoinRequest) -> User:
    invite = session.exec(select(Invite).where(Invite.code == request.code).with_for_update()).first()
    if invite is None or invite.used_by_id is not None or invite.expires_at <= get_now():
        raise RuleError("invalid_invite_code", "code is incorrect, used or expired", field="code")
    user = create_user(session, settings, invite.company_id, invite.role, request)
    invite.used_by_id = user.id
    return user
