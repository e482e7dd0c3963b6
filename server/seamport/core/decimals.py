"""Decimal field types and rounding. Every decimal is a plain-notation string in JSON."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from babel.numbers import get_currency_precision
from pydantic import Field, PlainSerializer, WithJsonSchema

ZERO = Decimal(0)
QUANTITY_PLACES = 4
RATE_PLACES = 6


def format_decimal(value: Decimal) -> str:
    return format(value, "f")


def round_half_up(value: Decimal, places: int) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-places), ROUND_HALF_UP)


def round_amount(value: Decimal, currency: str) -> Decimal:
    """Round half-up to the minor unit of `currency`."""
    return round_half_up(value, get_currency_precision(currency))


def calculate_posting_amount(cumulative_value: Decimal, posted_amount: Decimal, currency: str) -> Decimal:
    """Return the rounded `cumulative_value` less `posted_amount`, so that partial postings sum to the line amount."""
    return round_amount(cumulative_value, currency) - posted_amount


# Response fields use DecimalString. Request fields use the bounded types below it.
DecimalString = Annotated[
    Decimal, PlainSerializer(format_decimal, when_used="json"), WithJsonSchema({"type": "string", "format": "decimal"})
]
Quantity = Annotated[DecimalString, Field(ge=0, lt=10**9, decimal_places=QUANTITY_PLACES)]
PositiveQuantity = Annotated[DecimalString, Field(gt=0, lt=10**9, decimal_places=QUANTITY_PLACES)]
Price = Annotated[DecimalString, Field(ge=0, lt=10**8, decimal_places=QUANTITY_PLACES)]
Amount = Annotated[DecimalString, Field(ge=0, lt=10**13, decimal_places=QUANTITY_PLACES)]
PositiveAmount = Annotated[DecimalString, Field(gt=0, lt=10**13, decimal_places=QUANTITY_PLACES)]
Percentage = Annotated[DecimalString, Field(ge=0, le=100, decimal_places=QUANTITY_PLACES)]
ExchangeRate = Annotated[DecimalString, Field(gt=0, lt=10**6, decimal_places=RATE_PLACES)]
