"""Base classes and field types of request and response bodies."""

from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from typing import Annotated, Any, ClassVar, Self
from uuid import UUID, uuid4

from babel.numbers import is_currency
from fastapi.encoders import jsonable_encoder
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from sqlalchemy import Row

from seamport.core.decimals import format_decimal

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
MAX_PIECES = 10_000_000


def encode_params(params: Mapping[str, object]) -> dict[str, Any]:
    """Convert the parameters of an error, notification or activity entry to JSON values."""
    encoded: dict[str, Any] = jsonable_encoder(params, custom_encoder={Decimal: format_decimal, Exception: str})
    return encoded


def reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("nul_character", "Text must not contain the NUL character")
    return text


def reject_encoded_word(address: str) -> str:
    # The email package decodes RFC 2047 words in an address, which can turn them into line breaks in a header.
    if "=?" in address:
        raise ValueError("An email address must not contain '=?'")
    return address


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise PydanticCustomError("unknown_currency", "Value must be an ISO 4217 currency code")
    return currency


def validate_date_range(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise PydanticCustomError("date_out_of_range", "Date must be between 2000-01-01 and 2099-12-31")
    return value


_NoNul = AfterValidator(reject_nul_character)
Text = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), _NoNul]
RequiredText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), _NoNul]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=4000), _NoNul]
RequiredLongText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000), _NoNul]
Email = Annotated[EmailStr, AfterValidator(reject_encoded_word), AfterValidator(str.lower)]
Currency = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True), AfterValidator(validate_currency)]
BusinessDate = Annotated[date, AfterValidator(validate_date_range)]
Period = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
Pieces = Annotated[int, Field(ge=0, le=MAX_PIECES)]
PositivePieces = Annotated[int, Field(gt=0, le=MAX_PIECES)]


class Schema(BaseModel):
    """A body with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_row(cls, row: BaseModel | Row[Any], **values: object) -> Self:
        """Build a response from the columns of `row`, with `values` added or overriding them."""
        columns = vars(row) if isinstance(row, BaseModel) else dict(zip(row._fields, row, strict=True))
        # Looking up the camelCase alias first would raise an AttributeError for each field of a nested row.
        return cls.model_validate({**columns, **values}, by_alias=False, by_name=True)


class CreateSchema(Schema):
    """A create request. A client that supplies `id` can repeat the request without a second effect."""

    id: UUID = Field(default_factory=uuid4)


class UpdateSchema(Schema):
    """A PATCH request. Omitted fields are unchanged; only `clearable_fields` accept null."""

    model_config = ConfigDict(extra="forbid")
    clearable_fields: ClassVar[frozenset[str]] = frozenset()

    version: int

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.field_name not in cls.clearable_fields:
            raise PydanticCustomError("missing", "Field must not be null")
        return value

    def get_changes(self, *, exclude: frozenset[str] = frozenset()) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, exclude={"version", *exclude})


class ReasonRequest(Schema):
    reason: RequiredLongText


class NamedReference(Schema):
    id: UUID
    name: str
