from tests.sales_orders.factories import build_line, create_confirmed_order

PDF_BYTES = b"%PDF-1.7\n%%EOF\n"


def create_two_size_order(company, **overrides):
    """Return a confirmed order of 1,000 Navy / M and 1,400 Navy / L at CNY 10."""
    lines = [build_line(size="M", qty=1000), build_line(size="L", qty=1400)]
    return create_confirmed_order(company, **{"lines": lines, **overrides})


def build_invoice(order, **overrides):
    lines = [{name: line[name] for name in ("colour", "size", "qty", "unitPrice")} for line in order["lines"]]
    return {"type": "invoice", "orderId": order["id"], "lines": lines, **overrides}


def create_invoice(company, order=None, **overrides):
    return company.admin.post("/trade-docs", build_invoice(order or create_two_size_order(company), **overrides))


def build_carton_range(qty_by_size=None, **overrides):
    """Return 100 cartons of 24 navy pieces, which by default match `create_two_size_order`."""
    contents = [
        {"colour": "Navy", "size": size, "qty": qty} for size, qty in (qty_by_size or {"M": 10, "L": 14}).items()
    ]
    measures = {"netKg": "7.2", "grossKg": "8.4", "lengthCm": "60", "widthCm": "40", "heightCm": "30"}
    return {"cartonCount": 100, **measures, "contents": contents, **overrides}


def build_packing_list(invoice, **overrides):
    identity = {"type": "packing_list", "orderId": invoice["orderId"], "invoiceId": invoice["id"]}
    return {**identity, "lines": [build_carton_range()], **overrides}


def create_packing_list(company, invoice=None, **overrides):
    return company.admin.post("/trade-docs", build_packing_list(invoice or create_invoice(company), **overrides))


def create_mismatched_packing_list(company, invoice=None):
    """The totals are equal, but the quantities of M and L are swapped."""
    return create_packing_list(company, invoice, lines=[build_carton_range({"M": 14, "L": 10})])


def update_trade_doc(company, document, **changes):
    return company.admin.patch(f"/trade-docs/{document['id']}", {"version": document["version"], **changes})


def void_trade_doc(company, document):
    return company.admin.post(f"/trade-docs/{document['id']}/void", {"reason": "Wrong consignee"})


def request_document_mail(user, document, file_name="document.pdf", content=PDF_BYTES, **form):
    return user.request(
        "POST",
        f"/trade-docs/{document['id']}/email",
        data={"recipient": "buyer@example.com", **form},
        files={"file": (file_name, content, "application/pdf")},
    )
