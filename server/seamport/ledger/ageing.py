"""Ageing buckets, by days past due."""

import datetime as dt
from enum import StrEnum

from sqlalchemy import ColumnElement, case
from sqlmodel import col

from seamport.ledger.models import LedgerEntry


class AgeingBucketCode(StrEnum):
    NOT_DUE = "not_due"
    DAYS_1_30 = "days_1_30"
    DAYS_31_60 = "days_31_60"
    DAYS_61_90 = "days_61_90"
    OVER_90 = "over_90"


MAX_DAYS_PAST_DUE = {
    AgeingBucketCode.NOT_DUE: 0,
    AgeingBucketCode.DAYS_1_30: 30,
    AgeingBucketCode.DAYS_31_60: 60,
    AgeingBucketCode.DAYS_61_90: 90,
}


def build_bucket_column(today: dt.date) -> ColumnElement[str]:
    """Return the code of the bucket that an entry is in on `today`."""
    conditions = [
        (col(LedgerEntry.due_date) >= today - dt.timedelta(days=max_days), code.value)
        for code, max_days in MAX_DAYS_PAST_DUE.items()
    ]
    return case(*conditions, else_=AgeingBucketCode.OVER_90.value)
