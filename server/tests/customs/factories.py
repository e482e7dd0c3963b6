from uuid import uuid4

from tests.base_data.factories import create_material
from tests.support.api import get_date


def build_customs_contract(company, **overrides):
    """Return a contract that allows 1,200 m of a new material and 1,000 pieces of P2701."""
    return {
        "contractNo": f"B-{uuid4().hex[:8]}",
        "expiry": get_date(180),
        "materialAllowances": [{"materialId": create_material(company)["id"], "qty": "1200"}],
        "productAllowances": [{"styleNo": "P2701", "qty": 1000}],
        **overrides,
    }


def create_customs_contract(company, **overrides):
    return company.admin.post("/customs-contracts", build_customs_contract(company, **overrides))


def build_customs_entry(contract, kind, qty, **overrides):
    """Return an entry against the first line of `contract` that accepts `kind`."""
    if kind == "export":
        line = {"styleNo": contract["productAllowances"][0]["styleNo"]}
    else:
        line = {"materialId": contract["materialAllowances"][0]["materialId"]}
    return {"kind": kind, **line, "qty": qty, "date": get_date(), **overrides}


def record_customs_entry(company, contract, kind, qty, **overrides):
    """Return the contract after the entry."""
    request = build_customs_entry(contract, kind, qty, **overrides)
    return company.admin.post(f"/customs-contracts/{contract['id']}/entries", request)


def create_balanced_contract(company):
    contract = record_customs_entry(company, create_customs_contract(company), "usage", "1200")
    return record_customs_entry(company, contract, "export", 1000)


def get_latest_customs_entry(company, contract):
    return company.admin.list_items(f"/customs-contracts/{contract['id']}/entries")[0]
