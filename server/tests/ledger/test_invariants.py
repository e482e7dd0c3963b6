"""Runs generated sequences of postings, payments and voids, and checks the ledger after each sequence."""

from decimal import ROUND_HALF_UP, Decimal

from hypothesis import given
from hypothesis import strategies as st

from tests.base_data.factories import create_customer
from tests.ledger.factories import REASON, build_allocation, build_entry, build_payment, get_entry
from tests.sales_orders.factories import build_line, create_confirmed_order
from tests.shipments.factories import build_shipment
from tests.support.api import ApiCompany, get_date


class LedgerDriver:
    """Sends one request per operation. `index` picks the record and `size` sets the amount or the quantity."""

    def __init__(self, company):
        self.user = company.admin
        self.customer = create_customer(company)
        terms = {"customerId": self.customer["id"], "currency": "USD", "lines": [build_line(unitPrice="1.005")]}
        self.orders = [create_confirmed_order(company, **terms, exchangeRate=rate) for rate in ("7.10", "7.153")]

    def send_request(self, path, body):
        status_code = self.user.request("POST", path, body).status_code
        assert status_code in (200, 201, 409, 422)

    def pick_entry(self, index, **filters):
        entries = self.user.list_items("/ledger-entries", **filters)
        return entries[index % len(entries)] if entries else None

    def post_entry(self, kind, size, **fields):
        rate = Decimal(7) + Decimal(size) / 1000
        body = build_entry(kind, f"{size}.33", self.customer, currency="USD", exchangeRate=str(rate), **fields)
        self.send_request("/ledger-entries", body)

    def ship_order(self, index, size):
        self.send_request("/shipments", build_shipment(self.orders[index % 2], size, isFinal=index > 7))

    def add_receivable(self, index, size):
        self.post_entry("receivable", size, dueDate=get_date(20 - index * 15))

    def receive_deposit(self, index, size):
        self.post_entry("cash_in", size, orderId=self.orders[index % 2]["id"], allocations=[])

    def receive_payment(self, index, size):
        self.post_entry("cash_in", size, bankCharge=str(index))

    def pay_or_refund(self, index, size):
        if entry := self.pick_entry(index, status="open"):
            amount = min(Decimal(size), Decimal(entry["openAmount"]))
            self.send_request("/ledger-entries", build_payment(entry, amount, exchangeRate="7.2"))

    def allocate_payment(self, index, size):
        payment = self.pick_entry(index, kind="cash_in", status="open")
        if payment and (entry := self.pick_entry(index, kind="receivable", status="open")):
            amount = min(Decimal(size), Decimal(payment["openAmount"]), Decimal(entry["openAmount"]))
            body = {"expectedOpenAmount": payment["openAmount"], "allocations": [build_allocation(entry, amount)]}
            self.send_request(f"/ledger-entries/{payment['id']}/allocate", body)

    def move_deposit(self, index, size):
        if payment := self.pick_entry(index, kind="cash_in", status="open"):
            self.send_request(f"/ledger-entries/{payment['id']}/move-deposit", {"orderId": self.orders[size % 2]["id"]})

    def write_off_entry(self, index, size):
        if entry := self.pick_entry(index, kind="receivable", status="open"):
            self.send_request(f"/ledger-entries/{entry['id']}/write-off", REASON)

    def void_entry(self, index, size):
        if entry := self.pick_entry(index):
            path = f"/shipments/{entry['shipmentId']}" if entry["shipmentId"] else f"/ledger-entries/{entry['id']}"
            self.send_request(f"{path}/void", REASON)


OPERATIONS = (
    LedgerDriver.ship_order,
    LedgerDriver.add_receivable,
    LedgerDriver.receive_deposit,
    LedgerDriver.receive_payment,
    LedgerDriver.pay_or_refund,
    LedgerDriver.allocate_payment,
    LedgerDriver.move_deposit,
    LedgerDriver.write_off_entry,
    LedgerDriver.void_entry,
)
STEPS = st.tuples(st.sampled_from(OPERATIONS), st.integers(0, 9), st.integers(1, 500))


def sum_amounts(rows):
    return sum(Decimal(row["amount"]) for row in rows)


def calculate_open_base_amount(entry):
    if entry["voidedAt"]:
        return 0
    open_amount = Decimal(entry["amount"]) - Decimal(entry["settledAmount"]) - Decimal(entry["writtenOffAmount"])
    return (open_amount * Decimal(entry["exchangeRate"])).quantize(Decimal("0.01"), ROUND_HALF_UP)


@given(steps=st.lists(STEPS, min_size=10, max_size=20))
def test_ledger_stays_consistent_after_any_sequence(client, steps):
    company = ApiCompany(client)
    driver = LedgerDriver(company)

    for operation, index, size in steps:
        operation(driver, index, size)

    entries = [get_entry(company, row) for row in company.admin.list_items("/ledger-entries")]
    for entry in entries:
        allocations = [allocation for allocation in entry["allocations"] if not allocation["voidedAt"]]
        assert Decimal(entry["settledAmount"]) == sum_amounts(allocations)
        assert sum_amounts(entry["deposits"]) <= Decimal(entry["openAmount"])
    receivables = [entry for entry in entries if entry["kind"] == "receivable"]
    buckets = company.admin.get("/reports/receivables-ageing")["buckets"]
    assert sum_amounts(buckets) == sum(calculate_open_base_amount(entry) for entry in receivables)
    received, paid = (
        sum_amounts(entry for entry in entries if entry["kind"] == kind and not entry["voidedAt"])
        for kind in ("cash_in", "cash_out")
    )
    assert sum(Decimal(row["balance"]) for row in company.admin.list_items("/cash-balances")) == received - paid
