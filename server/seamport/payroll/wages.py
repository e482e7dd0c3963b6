from decimal import Decimal

from babel.numbers import get_currency_precision
from sqlalchemy import ColumnElement
from sqlmodel import col, func

from seamport.production.models import ProductionRecord


def build_wage_column(currency: str) -> ColumnElement[Decimal]:
    """Return the wage of an output record. Payroll and labour cost both sum it, so that their totals agree."""
    return func.round(col(ProductionRecord.qty) * col(ProductionRecord.piece_rate), get_currency_precision(currency))
