from decimal import Decimal

from tests.base_data.factories import create_material
from tests.support.api import parse_success


def build_movement(material, qty, order=None, **overrides):
    order_fields = {"orderId": order["id"]} if order else {}
    return {"materialId": material["id"], "qty": str(qty), **order_fields, **overrides}


def build_adjustment(material, expected_on_hand, counted_qty, **overrides):
    quantities = {"expectedOnHand": str(expected_on_hand), "countedQty": str(counted_qty)}
    return {"materialId": material["id"], **quantities, "reason": "Monthly count", **overrides}


def receive_stock(company, material, qty, unit_cost="10", **overrides):
    return company.admin.post("/stock/receive", build_movement(material, qty, unitCost=str(unit_cost), **overrides))


def issue_stock(company, material, qty, order=None, **overrides):
    return company.admin.post("/stock/issue", build_movement(material, qty, order, **overrides))


def return_stock(company, material, qty, order, **overrides):
    return company.admin.post("/stock/return", build_movement(material, qty, order, **overrides))


def adjust_stock(company, material, counted_qty, **overrides):
    on_hand, _ = get_balance(company, material)
    return company.admin.post("/stock/adjust", build_adjustment(material, on_hand, counted_qty, **overrides))


def request_reversal(company, movement, **overrides):
    body = {"reason": "Entered by mistake", **overrides}
    return company.admin.request("POST", f"/stock-movements/{movement['id']}/reverse", body)


def reverse_movement(company, movement, **overrides):
    return parse_success(request_reversal(company, movement, **overrides))


def create_stocked_material(company, qty, unit_cost="10", **overrides):
    material = create_material(company, **overrides)
    receive_stock(company, material, qty, unit_cost)
    return material


def get_balance(company, material):
    """Return `(onHand, stockValue)` as decimals."""
    stock = company.admin.get(f"/stock/{material['id']}")
    return Decimal(stock["onHand"]), Decimal(stock["stockValue"])
