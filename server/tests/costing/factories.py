from tests.base_data.factories import create_worker
from tests.inventory.factories import create_stocked_material, issue_stock
from tests.production.factories import record_output
from tests.sales_orders.factories import build_line, create_confirmed_order


def build_cost_item(order, amount=2000, **overrides):
    return {"orderId": order["id"], "category": "freight", "amount": str(amount), **overrides}


def create_cost_item(company, order, amount=2000, **overrides):
    return company.admin.post("/cost-items", build_cost_item(order, amount, **overrides))


def void_cost_item(company, item):
    return company.admin.post(f"/cost-items/{item['id']}/void", {"reason": "Wrong order"})


def create_costed_order(company, **overrides):
    """Return an order of 1,000 pieces at CNY 40, with 20,000 of material, 8,000 of labour and 2,000 of freight."""
    order = create_confirmed_order(company, **{"lines": [build_line(unitPrice="40")], **overrides})
    issue_stock(company, create_stocked_material(company, 1000, "20"), 1000, order)
    record_output(company, order, 1000, worker=create_worker(company, pieceRate="8"))
    create_cost_item(company, order, 2000)
    return order


def get_cost_sheet(company, order):
    return company.admin.get(f"/cost-sheets/{order['id']}")
