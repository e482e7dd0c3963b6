"""Companies, staff and invites."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from seamport.core.actor import Actor, Role
from seamport.core.clock import get_now
from seamport.core.errors import ForbiddenError, RuleError
from seamport.core.pagination import ListQuery, Page, match_search, paginate
from seamport.core.records import (
    acquire_advisory_lock,
    find_replayed_record,
    get_record,
    insert_record,
    select_records,
    validate_version,
)
from seamport.core.settings import Settings
from seamport.identity.credentials import generate_code, hash_secret
from seamport.identity.models import Company, Invite, User
from seamport.identity.schemas import (
    CompanyUpdate,
    InviteCreate,
    InviteRead,
    JoinRequest,
    NewAccount,
    ProfileUpdate,
    RegisterRequest,
    UserListQuery,
    UserRead,
    UserUpdate,
)

INVITE_LIFETIME = timedelta(days=7)


def create_company(session: Session, settings: Settings, request: RegisterRequest) -> tuple[Company, User]:
    """Create a company and its first administrator."""
    if not settings.open_registration:
        acquire_advisory_lock(session, "registration")
        if session.exec(select(Company.id).limit(1)).first():
            raise ForbiddenError("registration_closed", "This server already hosts a company; join with an invite code")
    company = Company(name=request.company_name, base_currency=request.base_currency, time_zone=request.time_zone)
    session.add(company)
    session.flush()
    return company, _create_user(session, settings, company.id, Role.ADMIN, request)


def get_company(session: Session, actor: Actor) -> Company:
    return session.get_one(Company, actor.company_id)


def update_company(session: Session, actor: Actor, request: CompanyUpdate) -> Company:
    company = session.get_one(Company, actor.company_id, with_for_update={"key_share": True}, populate_existing=True)
    validate_version(company.version, request.version)
    return company.sqlmodel_update({**request.get_changes(), "version": company.version + 1})


def _create_user(session: Session, settings: Settings, company_id: UUID, role: Role, account: NewAccount) -> User:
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
    return user


def update_profile(session: Session, actor: Actor, request: ProfileUpdate) -> User:
    user = get_record(session, actor, User, actor.user_id, lock=True)
    return user.sqlmodel_update(request.model_dump(exclude_none=True))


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
    user = _create_user(session, settings, invite.company_id, invite.role, request)
    invite.used_by_id = user.id
    return user
