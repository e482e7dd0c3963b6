from tests.base_data.factories import create_material, create_supplier
from tests.sales_orders.factories import build_line, create_confirmed_order
from tests.samples.factories import build_bom_line, create_sample


def build_purchase_line(material, qty="100", price="10"):
    return {"materialId": material["id"], "qty": qty, "price": price}


def build_purchase_order(company, **overrides):
    """Return a request for 100 m of a new material at CNY 10 from a new supplier."""
    supplier_id = overrides.pop("supplierId", None) or create_supplier(company)["id"]
    lines = overrides.pop("lines") if "lines" in overrides else [build_purchase_line(create_material(company))]
    return {"supplierId": supplier_id, "lines": lines, **overrides}


def create_purchase_order(company, **overrides):
    return company.admin.post("/purchase-orders", build_purchase_order(company, **overrides))


def create_placed_purchase_order(company, **overrides):
    """The total must not be above the approval threshold."""
    purchase_order = company.admin.post(f"/purchase-orders/{create_purchase_order(company, **overrides)['id']}/submit")
    assert purchase_order["status"] == "ordered"
    return purchase_order


def create_pending_purchase_order(company, **overrides):
    """Return a purchase order of CNY 60,000 that the buyer submitted and the administrator may decide."""
    lines = [build_purchase_line(create_material(company), qty="6000")]
    purchase_order = create_purchase_order(company, **{"lines": lines, **overrides})
    return company.get_user("buyer").post(f"/purchase-orders/{purchase_order['id']}/submit")


def build_receipt(purchase_order, qty=None, **overrides):
    """Return a request to receive `qty` of every line, or by default each line's ordered quantity."""
    lines = [{"materialId": line["materialId"], "qty": qty or line["qty"]} for line in purchase_order["lines"]]
    return {"lines": lines, **overrides}


def receive_purchase_order(company, purchase_order, qty=None, **overrides):
    """Return the purchase order after the receipt, which is the first of its `receipts`."""
    path = f"/purchase-orders/{purchase_order['id']}/receipts"
    return company.admin.post(path, build_receipt(purchase_order, qty, **overrides))


def create_partly_received_purchase_order(company, **overrides):
    return receive_purchase_order(company, create_placed_purchase_order(company, **overrides), "40")


def reverse_latest_receipt(company, purchase_order):
    path = f"/purchase-receipts/{purchase_order['receipts'][0]['id']}/reverse"
    return company.admin.post(path, {"reason": "Wrong delivery"})


def create_order_needing(company, *materials, qty=1000, usage="1.2", wastage="5", **overrides):
    """Return a confirmed order whose BOM has each of `materials`. By default it needs 1,260 of each."""
    bom = [build_bom_line(material, usagePerPiece=usage, wastagePct=wastage) for material in materials]
    sample = create_sample(company, bom=bom)
    return create_confirmed_order(company, **{"sampleId": sample["id"], "lines": [build_line(qty=qty)], **overrides})


def list_suggestions(company, **params):
    return company.admin.list_items("/purchase-suggestions", **params)


def get_suggested_qty(company, material):
    """Return the suggested quantity as a string, or None if `material` has no suggestion."""
    suggestions = {suggestion["materialId"]: suggestion for suggestion in list_suggestions(company)}
    return suggestions[material["id"]]["suggestedQty"] if material["id"] in suggestions else None


def purchase_all_suggestions(company, **overrides):
    lines = [{"materialId": item["materialId"], "qty": item["suggestedQty"]} for item in list_suggestions(company)]
    return company.admin.post("/purchase-orders/from-suggestions", {"lines": lines, **overrides})["items"]


def create_supplied_material(company, **overrides):
    """Return a material with a default supplier and a purchase price of CNY 10."""
    supplier_id = overrides.pop("supplierId", None) or create_supplier(company)["id"]
    return create_material(company, **{"supplierId": supplier_id, "purchasePrice": "10", **overrides})
