"""The users of a company."""

from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.actor import Actor, Role
from seamport.core.clock import get_now
from seamport.core.errors import RuleError
from seamport.core.pagination import Page, paginate
from seamport.core.records import (
    acquire_advisory_lock,
    get_record,
    select_records,
    validate_version,
)
from seamport.core.search import match_search
from seamport.core.settings import Settings
from seamport.identity.credentials import hash_secret
from seamport.identity.models import Invite, User
from seamport.identity.schemas import (
    NewAccount,
    ProfileUpdate,
    UserListQuery,
    UserRead,
    UserUpdate,
)


def create_user(session: Session, settings: Settings, company_id: UUID, role: Role, account: NewAccount) -> User:
    acquire_advisory_lock(session, f"email:{account.email}")
    if session.exec(select(User.id).where(User.email == account.email)).first():
        raise RuleError("email_in_use", f"email {account.email!r} already has an account", field="email")
    user = User(
        company_id=company_id,
        name=account.name,
        email=account.email,
        role=role,
        language=account.language,
        password_hash=hash_secret(account.password, settings.password_hash_rounds),
    )
    session.add(user)
    session.flush()
    return user


def list_users(session: Session, actor: Actor, query: UserListQuery) -> Page[UserRead]:
    statement = select_records(actor, User).where(match_search(query.search, col(User.name), col(User.email)))
    if query.active is not None:
        statement = statement.where(User.active == query.active)
    users, next_cursor = paginate(session, statement, query, [col(User.name), col(User.id)])
    return Page(items=[UserRead.model_validate(user) for user in users], next_cursor=next_cursor)


def list_active_user_ids(session: Session, company_id: UUID, *roles: Role) -> list[UUID]:
    """Return the active users whose role is exactly one of `roles`."""
    statement = select(User.id).where(User.company_id == company_id, col(User.active), col(User.role).in_(roles))
    return list(session.exec(statement))


def get_active_user(session: Session, actor: Actor, user_id: UUID, *, field: str) -> User:
    """Return the user that the request's `field` assigns work to. Raise 422 if that user is deactivated."""
    user = get_record(session, actor, User, user_id)
    if not user.active:
        raise RuleError("user_deactivated", f"User {user.name!r} is deactivated", {"name": user.name}, field=field)
    return user


def update_user(session: Session, actor: Actor, user_id: UUID, request: UserUpdate) -> User:
    # Serialise staff changes, so that two administrators cannot demote each other concurrently.
    acquire_advisory_lock(session, f"staff:{actor.company_id}")
    user = get_record(session, actor, User, user_id, lock=True)
    validate_version(user.version, request.version)
    user.sqlmodel_update({**request.get_changes(), "version": user.version + 1})
    if not list_active_user_ids(session, actor.company_id, Role.ADMIN):
        raise RuleError("last_administrator", "The last active administrator cannot be demoted or deactivated")
    if request.active is False:
        user.token_version += 1
    if not (user.active and user.role is Role.ADMIN):
        _revoke_issued_invites(session, user)
    return user


def _revoke_issued_invites(session: Session, user: User) -> None:
    """A former administrator could otherwise use one of their own codes to join again, with any role."""
    is_open = col(Invite.used_by_id).is_(None) & (col(Invite.expires_at) > get_now())
    for invite in session.exec(select(Invite).where(Invite.created_by_id == user.id, is_open)):
        invite.expires_at = get_now()


def update_profile(session: Session, actor: Actor, request: ProfileUpdate) -> User:
    user = get_record(session, actor, User, actor.user_id, lock=True)
    return user.sqlmodel_update(request.model_dump(exclude_none=True))
