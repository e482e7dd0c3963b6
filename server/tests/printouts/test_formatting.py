from decimal import Decimal

import pytest

from seamport.core.number_words import spell_amount, spell_integer
from seamport.core.templates import format_amount, format_number, format_price


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (0, "zero"),
        (19, "nineteen"),
        (40, "forty"),
        (101, "one hundred one"),
        (51_000, "fifty-one thousand"),
        (1_002_345, "one million two thousand three hundred forty-five"),
    ],
)
def test_spell_integer(value, expected):
    assert spell_integer(value) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("51000.00", "USD", "US DOLLARS FIFTY-ONE THOUSAND ONLY"),
        ("12.05", "EUR", "EUROS TWELVE AND 5/100 ONLY"),
        ("300", "JPY", "JAPANESE YEN THREE HUNDRED ONLY"),
        ("1.250", "KWD", "KUWAITI DINARS ONE AND 250/1000 ONLY"),
    ],
)
def test_spell_amount(amount, currency, expected):
    assert spell_amount(Decimal(amount), currency) == expected


def test_number_drops_trailing_zeros():
    assert format_number(Decimal("1260.5000")) == "1,260.5"


@pytest.mark.parametrize(("price", "expected"), [("8.5", "8.50"), ("1.0050", "1.005")])
def test_price_keeps_significant_decimals_beyond_the_minor_unit(price, expected):
    assert format_price(Decimal(price), "USD") == expected


def test_amount_rounds_half_up():
    assert format_amount(Decimal("1234.005"), "USD") == "1,234.01"
