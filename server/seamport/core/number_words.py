"""English words for the totals of printed documents."""

from decimal import Decimal

from babel.numbers import get_currency_name, get_currency_precision

from seamport.core.decimals import round_amount

# fmt: off
UNITS = (
    "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten",
    "eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
)
# fmt: on
TENS = ("", "", "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
SCALES = (
    (10**15, "quadrillion"),
    (10**12, "trillion"),
    (10**9, "billion"),
    (10**6, "million"),
    (1000, "thousand"),
    (100, "hundred"),
)


def spell_integer(value: int) -> str:
    for scale, scale_name in SCALES:
        if value >= scale:
            count, remainder = divmod(value, scale)
            words = f"{spell_integer(count)} {scale_name}"
            return f"{words} {spell_integer(remainder)}" if remainder else words
    if value < len(UNITS):
        return UNITS[value]
    tens, units = divmod(value, 10)
    return f"{TENS[tens]}-{UNITS[units]}" if units else TENS[tens]


def spell_amount(amount: Decimal, currency: str) -> str:
    """Return `amount` as an invoice states it, such as `US DOLLARS TWELVE AND 50/100 ONLY`."""
    minor_units_per_unit = 10 ** get_currency_precision(currency)
    units, minor_units = divmod(int(round_amount(amount, currency) * minor_units_per_unit), minor_units_per_unit)
    fraction = f" and {minor_units}/{minor_units_per_unit}" if minor_units else ""
    return f"{get_currency_name(currency, count=2, locale='en')} {spell_integer(units)}{fraction} only".upper()
