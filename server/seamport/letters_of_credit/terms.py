"""Pure rules about the terms of a letter of credit."""

from datetime import date, timedelta
from decimal import Decimal

from seamport.letters_of_credit.models import LetterOfCredit, LetterOfCreditStatus

DEFAULT_PRESENTATION_DAYS = 21


def calculate_presentation_deadline(shipment_date: date, presentation_days: int, expiry: date) -> date:
    """Return the last day on which documents may be presented (UCP 600 article 14c)."""
    return min(shipment_date + timedelta(days=presentation_days), expiry)


def calculate_drawable_amount(credit: LetterOfCredit) -> Decimal:
    return credit.amount * (100 + credit.tolerance_pct) / 100


def get_effective_status(credit: LetterOfCredit, today: date) -> LetterOfCreditStatus:
    is_expired = credit.status is LetterOfCreditStatus.RECEIVED and credit.expiry < today
    return LetterOfCreditStatus.EXPIRED if is_expired else credit.status
