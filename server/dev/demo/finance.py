"""Deposits, balances, supplier payments, cost items, payroll and overheads."""

from decimal import Decimal
from functools import partial

from dev.demo import catalogue
from dev.demo.context import Demo
from dev.demo.order_plans import ORDER_PLANS, OrderPlan, Problem
from dev.demo.orders import get_order
from dev.demo.timeline import Event
from seamport.core.decimals import ZERO, round_amount
from seamport.core.periods import get_period, get_period_range, shift_period
from seamport.costing.cost_items import create_cost_item
from seamport.costing.models import CostCategory
from seamport.costing.schemas import CostItemCreate
from seamport.ledger.actions import write_off_entry
from seamport.ledger.entries import select_open_entries
from seamport.ledger.manual_entries import create_entry
from seamport.ledger.models import CashCategory, EntryKind, LedgerEntry
from seamport.ledger.schemas import AllocationInput, LedgerEntryCreate
from seamport.payroll.runs import approve_run, create_run, pay_run
from seamport.payroll.schemas import PayrollRunCreate
from seamport.sales_orders.models import BOOKED_STAGES, OrderStage, SalesOrder
from seamport.workflows.milestones import sync_milestones

OPENING_DAY = -420
HISTORY_MONTH_COUNT = 12
PAY_DAY_OF_MONTH = 8
# Days from the order's ship date.
DEPOSIT_DAY = -78
TESTING_DAY = -45
SUBCONTRACTING_DAY = -18
TAX_REBATE_DAY = 41

BANK_CHARGE = Decimal(35)
TAX_REBATE_SHARE = Decimal("0.07")
RATE_CHANGES = tuple(Decimal(change) for change in ("0.06", "-0.03", "0.04", "0.09", "-0.05"))
PAYMENT_TERMS = {name: terms_days for name, _, _, terms_days, *_ in catalogue.CUSTOMERS}
CLAIMED_ORDER, CLAIM_AMOUNT = "MS-0418", Decimal(850)
PARTLY_PAID_ORDER, PARTLY_PAID_DAY = "KO-7902", -60


def plan_finance_events(demo: Demo) -> list[Event]:
    opening = partial(_post_cash, demo, EntryKind.CASH_IN, CashCategory.OPENING_BALANCE, Decimal(900_000), "基本户期初")
    events = [Event(OPENING_DAY, opening)]
    for index, plan in enumerate(ORDER_PLANS):
        events += _plan_order_events(demo, plan, RATE_CHANGES[index % len(RATE_CHANGES)])
    this_period = get_period(demo.today)
    for offset in range(1 - HISTORY_MONTH_COUNT, 1):
        first_day, _ = get_period_range(shift_period(this_period, offset))
        pay_day = (first_day.replace(day=PAY_DAY_OF_MONTH) - demo.today).days
        events.append(Event(pay_day, partial(_pay_monthly_bills, demo)))
    events.append(Event(0, partial(create_run, demo.session, demo.finance, PayrollRunCreate(period=this_period))))
    return events


def _plan_order_events(demo: Demo, plan: OrderPlan, rate_change: Decimal) -> list[Event]:
    if plan.stage is OrderStage.CANCELLED:
        return [
            Event(plan.order_day + 1, partial(_receive_deposit, demo, plan)),
            Event(plan.order_day + 10, partial(_refund_deposit, demo, plan)),
        ]
    if plan.stage not in BOOKED_STAGES:
        return []
    add_cost = partial(_add_cost_item, demo, plan)
    qty = Decimal(plan.qty)
    events = [
        Event(plan.ship_day + TESTING_DAY, partial(add_cost, CostCategory.TESTING, Decimal(1800), "面料理化测试")),
        Event(plan.ship_day, partial(add_cost, CostCategory.FREIGHT, 2400 + qty * Decimal("0.45"), "拖车及港杂费")),
        Event(plan.ship_day, partial(add_cost, CostCategory.COMMISSION, qty * Decimal("1.2"), "买手佣金")),
        Event(plan.ship_day + TAX_REBATE_DAY, partial(_receive_tax_rebate, demo, plan)),
    ]
    if not plan.pays_by_lc:
        events.append(Event(plan.ship_day + DEPOSIT_DAY, partial(_receive_deposit, demo, plan)))
    if plan.style_no == catalogue.OUTSOURCED_STYLE_NO:
        fee = partial(add_cost, CostCategory.SUBCONTRACTING, qty * 18, catalogue.OUTSIDE_FACTORY)
        events.append(Event(plan.ship_day + SUBCONTRACTING_DAY, fee))
    if plan.customer_po_no == PARTLY_PAID_ORDER:
        events.append(Event(PARTLY_PAID_DAY, partial(_receive_balance, demo, plan, rate_change, Decimal("0.6"))))
    elif plan.shipped_pct == 100 and plan.problem is not Problem.BALANCE_OVERDUE:
        due_day = plan.ship_day + PAYMENT_TERMS[plan.style.customer]
        events.append(Event(due_day, partial(_receive_balance, demo, plan, rate_change, Decimal(1))))
    return events


def _find_open_entry(demo: Demo, kind: EntryKind, order: SalesOrder) -> LedgerEntry:
    return demo.session.exec(select_open_entries(demo.finance, kind).filter_by(order_id=order.id)).one()


def _post_order_payment(demo: Demo, order: SalesOrder, **fields: object) -> None:
    defaults = {"order_id": order.id, "currency": order.currency, "exchange_rate": order.exchange_rate}
    create_entry(demo.session, demo.finance, LedgerEntryCreate.model_validate({**defaults, **fields}))
    sync_milestones(demo.session, demo.finance, [order.id])


def _receive_deposit(demo: Demo, plan: OrderPlan) -> None:
    order = get_order(demo, plan)
    amount = round_amount(order.total_amount * order.deposit_pct / 100, order.currency)
    _post_order_payment(demo, order, kind=EntryKind.CASH_IN, amount=amount, note=f"PO {plan.customer_po_no} 定金")


def _refund_deposit(demo: Demo, plan: OrderPlan) -> None:
    order = get_order(demo, plan)
    deposit = _find_open_entry(demo, EntryKind.CASH_IN, order)
    allocations = [AllocationInput(entry_id=deposit.id, amount=deposit.open_amount)]
    _post_order_payment(
        demo,
        order,
        kind=EntryKind.CASH_OUT,
        amount=deposit.open_amount,
        allocations=allocations,
        note="订单取消，退定金",
    )


def _receive_balance(demo: Demo, plan: OrderPlan, rate_change: Decimal, share: Decimal) -> None:
    """Receive `share` of the order's receivable less the bank's charge, and convert it to the base currency."""
    order = get_order(demo, plan)
    receivable = _find_open_entry(demo, EntryKind.RECEIVABLE, order)
    claim_amount = CLAIM_AMOUNT if plan.customer_po_no == CLAIMED_ORDER else ZERO
    amount = round_amount(receivable.open_amount * share, order.currency) - claim_amount - BANK_CHARGE
    rate = order.exchange_rate + rate_change
    _post_order_payment(demo, order, kind=EntryKind.CASH_IN, amount=amount, bank_charge=BANK_CHARGE, exchange_rate=rate)
    if claim_amount:
        write_off_entry(demo.session, demo.finance, receivable.id, "色差索赔，客户从尾款中扣除")
        sync_milestones(demo.session, demo.finance, [order.id])
    note = f"{order.order_no} 结汇"
    _post_cash(demo, EntryKind.CASH_OUT, CashCategory.CURRENCY_EXCHANGE, amount, note, order.currency, rate)
    _post_cash(demo, EntryKind.CASH_IN, CashCategory.CURRENCY_EXCHANGE, amount * rate, note)


def _receive_tax_rebate(demo: Demo, plan: OrderPlan) -> None:
    order = get_order(demo, plan)
    _post_cash(demo, EntryKind.CASH_IN, CashCategory.TAX_REBATE, order.base_amount * TAX_REBATE_SHARE, order.order_no)


def _add_cost_item(demo: Demo, plan: OrderPlan, category: CostCategory, amount: Decimal, note: str) -> None:
    request = CostItemCreate(
        order_id=demo.order_ids[plan.customer_po_no],
        category=category,
        amount=amount,
        supplier_id=demo.party_ids[catalogue.FORWARDER] if category is CostCategory.FREIGHT else None,
        note=note,
    )
    create_cost_item(demo.session, demo.finance, request)


def _pay_monthly_bills(demo: Demo) -> None:
    actor = demo.finance
    run = create_run(demo.session, actor, PayrollRunCreate(period=shift_period(get_period(actor.today), -1)))
    approve_run(demo.session, actor, run.id)
    pay_run(demo.session, actor, run.id, None)
    _post_cash(demo, EntryKind.CASH_OUT, CashCategory.RENT, Decimal(18_000), f"{actor.today.month} 月厂房租金")

    due_payables = demo.session.exec(
        select_open_entries(actor, EntryKind.PAYABLE).where(LedgerEntry.due_date <= actor.today)
    ).all()
    for party_id in dict.fromkeys(payable.party_id for payable in due_payables):
        amount = sum((payable.open_amount for payable in due_payables if payable.party_id == party_id), ZERO)
        request = LedgerEntryCreate(kind=EntryKind.CASH_OUT, party_id=party_id, amount=amount, currency="CNY")
        create_entry(demo.session, actor, request)


def _post_cash(
    demo: Demo,
    kind: EntryKind,
    category: CashCategory,
    amount: Decimal,
    note: str,
    currency: str = "CNY",
    exchange_rate: Decimal | None = None,
) -> None:
    request = LedgerEntryCreate(
        kind=kind,
        category=category,
        amount=round_amount(amount, currency),
        currency=currency,
        exchange_rate=exchange_rate,
        note=note,
    )
    create_entry(demo.session, demo.finance, request)
