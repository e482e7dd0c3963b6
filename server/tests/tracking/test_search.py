import pytest

from tests.base_data.factories import create_customer, create_material, create_supplier
from tests.purchasing.factories import create_purchase_order
from tests.sales_orders.factories import create_order
from tests.samples.factories import create_sample


def search_ids(company, search, **query):
    results = company.admin.get("/search", search=search, **query)
    return {kind: [match["id"] for match in matches] for kind, matches in results.items() if matches}


@pytest.mark.parametrize("search", ["so-0001", "45001"])
def test_order_is_found_by_its_number_or_customer_po_number(company, search):
    order = create_order(company, customerPoNo="45001")

    assert search_ids(company, search) == {"orders": [order["id"]]}


@pytest.mark.parametrize("search", ["衬衫", "衫", "aB", "%", "_"])
def test_one_or_two_characters_match_literally_and_ignore_case(company, search):
    order = create_order(company, customerPoNo="Ab_衬衫%")
    create_order(company, customerPoNo="45001")

    assert search_ids(company, search)["orders"] == [order["id"]]


def test_two_characters_match_only_in_their_order(company):
    create_order(company, customerPoNo="衬衫")

    assert search_ids(company, "衫衬") == {}


def test_style_number_finds_the_sample_and_its_orders(company):
    sample = create_sample(company, styleNo="P2701")
    order = create_order(company, sampleId=sample["id"])

    assert search_ids(company, "p27") == {"orders": [order["id"]], "samples": [sample["id"]]}


def test_supplier_name_finds_the_party_and_its_purchase_orders(company):
    supplier = create_supplier(company, name="柯桥针织厂")
    purchase_order = create_purchase_order(company, supplierId=supplier["id"])

    assert search_ids(company, "柯桥") == {"parties": [supplier["id"]], "purchaseOrders": [purchase_order["id"]]}


def test_purchase_order_is_found_by_its_number(company):
    purchase_order = create_purchase_order(company)

    assert search_ids(company, "PO-0001") == {"purchaseOrders": [purchase_order["id"]]}


def test_percent_sign_is_matched_literally(company):
    material = create_material(company, name="100% cotton")
    create_material(company, name="Polyester")

    assert search_ids(company, "%") == {"materials": [material["id"]]}


def test_limit_applies_to_each_kind(company):
    for name in ("Alpha One", "Alpha Two"):
        create_customer(company, name=name)
        create_material(company, name=name)

    assert [len(ids) for ids in search_ids(company, "alpha", limit=1).values()] == [1, 1]


def test_orders_are_found_when_more_customers_match_than_are_inlined(company, monkeypatch):
    monkeypatch.setattr("seamport.core.search.MAX_INLINED_IDS", 1)
    orders = [create_order(company, customerId=create_customer(company, name=f"Alpha {n}")["id"]) for n in range(3)]
    create_order(company)

    assert sorted(search_ids(company, "alpha")["orders"]) == sorted(order["id"] for order in orders)


def test_blank_search_returns_422(company):
    assert company.admin.request("GET", "/search", params={"search": " "}).status_code == 422
