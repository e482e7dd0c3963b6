from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from seamport.core.actor import Language, Role
from seamport.core.decimals import Amount, DecimalString, Percentage
from seamport.core.pagination import ListQuery
from seamport.core.schemas import CreateSchema, Currency, Email, LongText, RequiredText, Schema, Text, UpdateSchema

get_time_zone_names = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise PydanticCustomError("unknown_time_zone", "Value must be an IANA time zone name")
    return time_zone


def normalize_code(code: str) -> str:
    return "".join(code.upper().replace("-", " ").split())


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
Password = Annotated[str, StringConstraints(max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
Code = Annotated[RequiredText, AfterValidator(normalize_code)]


class NewAccount(Schema):
    name: RequiredText
    email: Email
    password: NewPassword
    language: Language = Language.EN


class RegisterRequest(NewAccount):
    company_name: RequiredText
    base_currency: Currency
    time_zone: TimeZone = "Asia/Shanghai"


class JoinRequest(NewAccount):
    code: Code


class LoginRequest(Schema):
    email: Email
    password: Password


class ForgotPasswordRequest(Schema):
    email: Email


class ResetPasswordRequest(Schema):
    email: Email
    code: Code
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    password: NewPassword


class UserRead(Schema):
    id: UUID
    company_id: UUID
    name: str
    email: str
    role: Role
    language: Language
    active: bool
    version: int


class UserListQuery(ListQuery):
    active: bool | None = None


class UserUpdate(UpdateSchema):
    role: Role | None = None
    active: bool | None = None


class ProfileUpdate(Schema):
    name: RequiredText | None = None
    language: Language | None = None


class CompanyRead(Schema):
    id: UUID
    name: str
    base_currency: str
    time_zone: str
    approval_threshold: DecimalString
    over_receipt_pct: DecimalString
    english_name: str
    address: str
    phone: str
    email: str
    bank_details: str
    created_at: datetime
    version: int


class CompanyUpdate(UpdateSchema):
    name: RequiredText | None = None
    base_currency: Currency | None = None
    time_zone: TimeZone | None = None
    approval_threshold: Amount | None = None
    over_receipt_pct: Percentage | None = None
    english_name: Text | None = None
    address: LongText | None = None
    phone: Text | None = None
    email: Text | None = None
    bank_details: LongText | None = None


class AccountRead(Schema):
    user: UserRead
    company: CompanyRead


class SessionRead(AccountRead):
    token: str


class InviteCreate(CreateSchema):
    role: Role


class InviteRead(Schema):
    id: UUID
    code: str
    role: Role
    expires_at: datetime


class SignInCodeRead(Schema):
    code: str
    expires_at: datetime
