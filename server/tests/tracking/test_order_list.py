import pytest
from sqlalchemy import event

from tests.base_data.factories import create_customer
from tests.follow_up.factories import create_fabric, create_scheduled_order, create_scheduled_order_needing
from tests.production.factories import record_output
from tests.sales_orders.factories import build_line, cancel_order, create_confirmed_order, create_order
from tests.samples.factories import create_sample
from tests.support.api import get_date


def list_ids(company, **query):
    return [item["id"] for item in company.admin.list_items("/orders", **query)]


def test_item_shows_progress_next_step_and_risk(company):
    order = create_scheduled_order(company, age_days=12)
    record_output(company, order, 400)

    [item] = company.admin.list_items("/orders")

    assert (item["orderNo"], item["stage"], item["totalAmount"]) == (order["orderNo"], "in_production", "10000.00")
    assert item["progressPct"] == "40.0"
    assert (item["nextStep"]["code"], item["nextStep"]["dueInDays"]) == ("lab_dip_approved", -2)
    assert [risk["code"] for risk in item["risks"]] == ["forecast_late"]


@pytest.mark.parametrize("role", ["buyer", "production", "warehouse"])
def test_total_is_withheld_from_roles_that_cannot_read_prices(company, role):
    create_order(company)

    assert company.get_user(role).list_items("/orders")[0]["totalAmount"] is None


def test_orders_are_sorted_by_ship_date_in_either_direction(company):
    later_id, earlier_id = (create_order(company, shipDate=get_date(days))["id"] for days in (60, 30))

    assert list_ids(company) == [earlier_id, later_id]
    assert list_ids(company, descending=True) == [later_id, earlier_id]


def test_cursor_continues_among_orders_with_the_same_ship_date(company):
    order_ids = [create_order(company)["id"] for _ in range(3)]

    cursor = company.admin.get("/orders", limit=2)["nextCursor"]

    assert list_ids(company, cursor=cursor) == order_ids[2:]


def test_stage_filter_accepts_one_stage_or_several(company):
    draft, confirmed = create_order(company), create_confirmed_order(company)
    cancel_order(company, create_order(company))

    assert list_ids(company, stage="confirmed") == [confirmed["id"]]
    assert list_ids(company, stage=["draft", "confirmed"]) == [draft["id"], confirmed["id"]]


@pytest.mark.parametrize("field", ["customerId", "ownerId", "sampleId"])
def test_reference_filter_selects_its_orders(company, field):
    create_order(company)
    order = create_order(company, ownerId=company.get_user("sales").id, sampleId=create_sample(company)["id"])

    assert list_ids(company, **{field: order[field]}) == [order["id"]]


def test_repeated_filter_uses_its_new_value(company):
    first_order, second_order = (create_order(company, customerId=create_customer(company)["id"]) for _ in range(2))
    list_ids(company, customerId=first_order["customerId"])

    assert list_ids(company, customerId=second_order["customerId"]) == [second_order["id"]]


def test_at_risk_filter_combines_with_a_search(company):
    order = create_scheduled_order(company, age_days=12, customerPoNo="45001")
    create_scheduled_order(company, age_days=12, customerPoNo="78002")

    assert list_ids(company, atRisk=True, search="45001") == [order["id"]]


def test_ship_date_range_includes_both_ends(company):
    order_ids = [create_order(company, shipDate=get_date(days))["id"] for days in (9, 10, 20, 21)]

    assert list_ids(company, shipDateFrom=get_date(10), shipDateTo=get_date(20)) == order_ids[1:3]


@pytest.mark.parametrize("search", ["so-0002", "45_01", "arlet", "t2744", "圆领"])
def test_search_matches_number_customer_po_customer_and_style(company, search):
    create_order(company, customerPoNo="45001")
    customer = create_customer(company, name="Maison Arlet")
    sample = create_sample(company, styleNo="T2744", name="圆领 T 恤")
    order = create_order(company, customerId=customer["id"], sampleId=sample["id"], customerPoNo="45_01")

    assert list_ids(company, search=search) == [order["id"]]


def test_at_risk_filter_pages_and_totals_only_orders_at_risk(company):
    create_scheduled_order(company)
    late_ids = [create_scheduled_order(company, age_days=age_days)["id"] for age_days in (30, 20)]

    first_page = company.admin.get("/orders", atRisk=True, limit=1, includeTotals=True)

    assert [item["id"] for item in first_page["items"]] == late_ids[:1]
    assert first_page["totals"] == {"orderCount": 2, "totalQty": 2000}
    assert list_ids(company, atRisk=True, cursor=first_page["nextCursor"]) == late_ids[1:]


def test_totals_cover_every_page(company):
    for qty in (100, 250):
        create_order(company, lines=[build_line(qty=qty)])

    assert company.admin.get("/orders", limit=1, includeTotals=True)["totals"] == {"orderCount": 2, "totalQty": 350}


def test_query_count_does_not_grow_with_the_page(app, company):
    for _ in range(4):
        create_scheduled_order_needing(company, create_fabric(company))

    def count_queries(limit):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(app.state.database.engine, "before_cursor_execute", record_statement, named=True)
        company.admin.get("/orders", limit=limit)
        event.remove(app.state.database.engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_queries(4) == count_queries(1)
