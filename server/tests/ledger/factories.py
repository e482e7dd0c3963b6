from decimal import Decimal

from tests.base_data.factories import create_customer, create_supplier

REASON = {"reason": "Quality claim"}


def build_entry(kind, amount, party=None, **overrides):
    party_fields = {"partyId": party["id"]} if party else {}
    return {"kind": kind, "amount": str(amount), "currency": "CNY", **party_fields, **overrides}


def build_allocation(entry, amount):
    return {"entryId": entry["id"], "amount": str(amount)}


def create_entry(company, kind, amount, party=None, **overrides):
    return company.admin.post("/ledger-entries", build_entry(kind, amount, party, **overrides))


def create_receivable(company, amount=1000, customer=None, **overrides):
    return create_entry(company, "receivable", amount, customer or create_customer(company), **overrides)


def create_payable(company, amount=1000, supplier=None, **overrides):
    return create_entry(company, "payable", amount, supplier or create_supplier(company), **overrides)


def build_payment(entry, amount, **overrides):
    """Return a request for a payment that is allocated in full to `entry`. Paying a payment refunds it."""
    kind = "cash_in" if entry["kind"] in ("receivable", "cash_out") else "cash_out"
    defaults = {"partyId": entry["partyId"], "currency": entry["currency"], "exchangeRate": entry["exchangeRate"]}
    return build_entry(kind, amount, **{**defaults, "allocations": [build_allocation(entry, amount)], **overrides})


def pay_entry(company, entry, amount=None, **overrides):
    return company.admin.post("/ledger-entries", build_payment(entry, amount or entry["openAmount"], **overrides))


def create_deposit(company, order, amount, **overrides):
    defaults = {"orderId": order["id"], "currency": order["currency"], "exchangeRate": order["exchangeRate"]}
    return create_entry(company, "cash_in", amount, **{**defaults, "allocations": [], **overrides})


def void_entry(company, entry):
    return company.admin.post(f"/ledger-entries/{entry['id']}/void", REASON)


def write_off_entry(company, entry):
    return company.admin.post(f"/ledger-entries/{entry['id']}/write-off", REASON)


def get_entry(company, entry):
    return company.admin.get(f"/ledger-entries/{entry['id']}")


def get_open_amount(company, entry):
    return Decimal(get_entry(company, entry)["openAmount"])


def list_posted_entries(company, kind, **filters):
    """Return the entries of `kind` in the order in which they were posted."""
    entries = company.admin.list_items("/ledger-entries", kind=kind, limit=200, **filters)
    return sorted(entries, key=lambda entry: entry["entryNo"])


def list_open_amounts(company, kind="receivable"):
    return [Decimal(entry["openAmount"]) for entry in list_posted_entries(company, kind)]
