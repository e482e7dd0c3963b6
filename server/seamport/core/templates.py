"""Renders the printed documents in `seamport/templates`. They are in English, whatever the user's language."""

from datetime import date
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import get_currency_precision
from jinja2 import Environment, PackageLoader, StrictUndefined

from seamport.core.decimals import round_amount
from seamport.core.number_words import spell_amount, spell_integer


def format_number(value: Decimal | int, min_places: int = 0) -> str:
    """Group thousands and show every significant decimal, padded to `min_places`."""
    significant_places = len(format(Decimal(value), "f").partition(".")[2].rstrip("0"))
    return f"{Decimal(value):,.{max(min_places, significant_places)}f}"


def format_price(value: Decimal, currency: str) -> str:
    return format_number(value, get_currency_precision(currency))


def format_amount(value: Decimal, currency: str) -> str:
    return format_price(round_amount(value, currency), currency)


def format_long_date(value: date | None) -> str:
    return format_date(value, "d MMM yyyy", locale="en") if value else ""


_environment = Environment(
    loader=PackageLoader("seamport"), autoescape=True, undefined=StrictUndefined, trim_blocks=True, lstrip_blocks=True
)
_environment.filters.update(
    number=format_number,
    price=format_price,
    amount=format_amount,
    date=format_long_date,
    spell_amount=spell_amount,
    spell_integer=spell_integer,
)


def render_template(template_name: str, **context: object) -> str:
    return _environment.get_template(template_name).render(context)
