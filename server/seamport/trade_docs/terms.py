"""An order's commercial terms, in the wording that documents print."""

from seamport.base_data.models import Party
from seamport.core.templates import format_number
from seamport.sales_orders.models import PaymentMethod, SalesOrder

LOADING_PORT_INCOTERMS = {"FAS", "FOB"}
DISCHARGE_PORT_INCOTERMS = {"CFR", "CIF"}


def describe_trade_terms(order: SalesOrder) -> str:
    """Complete a bare sea-freight Incoterm with its named port, such as `FOB Ningbo`."""
    if order.trade_terms in LOADING_PORT_INCOTERMS:
        return f"{order.trade_terms} {order.port_of_loading}".strip()
    if order.trade_terms in DISCHARGE_PORT_INCOTERMS:
        return f"{order.trade_terms} {order.port_of_discharge}".strip()
    return order.trade_terms


def describe_payment_terms(order: SalesOrder, customer: Party) -> str:
    days = customer.payment_terms_days
    if order.payment_method is PaymentMethod.LC:
        settlement = f"by irrevocable L/C at {days} days after shipment" if days else "by irrevocable L/C at sight"
    else:
        settlement = f"by T/T within {days} days after shipment" if days else "by T/T on shipment"
    if order.deposit_pct == 100:
        return "100% by T/T in advance"
    if order.deposit_pct:
        return f"{format_number(order.deposit_pct)}% deposit by T/T, balance {settlement}"
    return f"100% {settlement}"
