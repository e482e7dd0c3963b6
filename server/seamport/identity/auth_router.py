from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Request
from sqlmodel import Session

from seamport.core.database import SessionDep
from seamport.core.dependencies import MailerDep, SettingsDep
from seamport.core.rate_limits import consume_attempt, refund_attempt
from seamport.core.records import get_record
from seamport.identity import authentication, invites, service
from seamport.identity.credentials import generate_code, hash_secret
from seamport.identity.dependencies import CurrentActor
from seamport.identity.models import User
from seamport.identity.schemas import (
    AccountRead,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    JoinRequest,
    LoginRequest,
    ProfileUpdate,
    RegisterRequest,
    ResetPasswordRequest,
    SessionRead,
)
from seamport.identity.sign_in_code_mail import send_sign_in_code
from seamport.workflows.companies import register_company

router = APIRouter(prefix="/auth", tags=["identity"])

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS = 10
# Higher than the per-account limit, because the staff of one office share an address.
MAX_FAILED_ATTEMPTS_PER_ADDRESS = 100
MAX_SIGN_IN_CODE_MAILS = 3


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


@contextmanager
def limit_failed_attempts(session: Session, request: Request, key: str) -> Iterator[None]:
    """Count the block as an attempt for `key` and for the client address, unless it succeeds."""
    address_key = f"address:{get_client_address(request)}"
    consume_attempt(session, address_key, MAX_FAILED_ATTEMPTS_PER_ADDRESS, ATTEMPT_WINDOW)
    consume_attempt(session, key, MAX_FAILED_ATTEMPTS, ATTEMPT_WINDOW)
    yield
    refund_attempt(session, address_key)
    refund_attempt(session, key)


@router.post("/register", status_code=201)
def register(session: SessionDep, settings: SettingsDep, body: RegisterRequest) -> SessionRead:
    return authentication.start_session(session, settings, register_company(session, settings, body))


@router.post("/login")
def login(session: SessionDep, settings: SettingsDep, request: Request, body: LoginRequest) -> SessionRead:
    with limit_failed_attempts(session, request, f"login:{body.email}"):
        user = authentication.verify_login(session, settings, body)
    return authentication.start_session(session, settings, user)


@router.post("/join", status_code=201)
def join_company(session: SessionDep, settings: SettingsDep, request: Request, body: JoinRequest) -> SessionRead:
    with limit_failed_attempts(session, request, f"join:{body.email}"):
        user = invites.join_company(session, settings, body)
    return authentication.start_session(session, settings, user)


@router.post("/forgot-password", status_code=204)
def request_sign_in_code(
    session: SessionDep, settings: SettingsDep, mailer: MailerDep, tasks: BackgroundTasks, body: ForgotPasswordRequest
) -> None:
    """E-mail a sign-in code. The response is the same whether or not `email` has an account."""
    consume_attempt(session, f"sign_in_code_mail:{body.email}", MAX_SIGN_IN_CODE_MAILS, ATTEMPT_WINDOW)
    if user := authentication.lock_active_user(session, body.email):
        sign_in_code = authentication.issue_sign_in_code(settings, user)
        tasks.add_task(send_sign_in_code, mailer, user.email, user.language, sign_in_code.code)
    else:
        # Takes as long as issuing a code, so that the response time does not reveal unknown accounts.
        hash_secret(generate_code(), settings.password_hash_rounds)


@router.post("/reset-password")
def reset_password(
    session: SessionDep, settings: SettingsDep, request: Request, body: ResetPasswordRequest
) -> SessionRead:
    with limit_failed_attempts(session, request, f"reset:{body.email}"):
        user = authentication.reset_password(session, settings, body)
    return authentication.start_session(session, settings, user)


@router.post("/change-password")
def change_password(
    session: SessionDep, settings: SettingsDep, actor: CurrentActor, request: Request, body: ChangePasswordRequest
) -> SessionRead:
    """Change the password, revoke every earlier token and return a new one."""
    with limit_failed_attempts(session, request, f"change_password:{actor.user_id}"):
        user = authentication.change_password(session, settings, actor, body)
    return authentication.start_session(session, settings, user)


@router.get("/me")
def get_account(session: SessionDep, actor: CurrentActor) -> AccountRead:
    return authentication.build_account(session, get_record(session, actor, User, actor.user_id))


@router.patch("/me")
def update_profile(session: SessionDep, actor: CurrentActor, body: ProfileUpdate) -> AccountRead:
    return authentication.build_account(session, service.update_profile(session, actor, body))
