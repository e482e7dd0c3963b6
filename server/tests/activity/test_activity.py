import pytest

from tests.activity.factories import list_activity
from tests.production.factories import record_output
from tests.sales_orders.factories import cancel_order, create_confirmed_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import generate_id, get_error


@pytest.fixture
def order(company):
    return create_order(company)


def add_comment(user, order, text="Lab dip sent", **overrides):
    return user.request("POST", f"/orders/{order['id']}/comments", {"text": text, **overrides})


def test_history_is_newest_first(company, order):
    add_comment(company.admin, order)

    assert [entry["code"] for entry in list_activity(company.admin, order)] == ["comment", "order_created"]


def test_next_page_continues_the_history(company, order):
    add_comment(company.admin, order)
    cursor = company.admin.get(f"/orders/{order['id']}/activity", limit=1)["nextCursor"]

    assert [entry["code"] for entry in list_activity(company.admin, order, cursor=cursor)] == ["order_created"]


def test_comment_names_its_author(company, order):
    add_comment(company.get_user("warehouse"), order, "面料已到")

    entry = list_activity(company.admin, order)[0]
    assert (entry["createdByName"], entry["params"]) == ("Warehouse", {"text": "面料已到"})


def test_replayed_comment_is_stored_once(company, order):
    comment_id = generate_id()
    add_comment(company.admin, order, id=comment_id)
    add_comment(company.admin, order, id=comment_id)

    assert [entry["id"] for entry in list_activity(company.admin, order, scope="comments")] == [comment_id]


def test_blank_comment_returns_422(company, order):
    assert get_error(add_comment(company.admin, order, " ")) == (422, "validation_failed")


def test_cancelled_order_accepts_a_comment(company, order):
    cancel_order(company, order)

    assert add_comment(company.admin, order).status_code == 201


def test_search_matches_comment_text(company, order):
    add_comment(company.admin, order, "Lab dip sent")
    add_comment(company.admin, order, "Zips are late")

    entries = list_activity(company.admin, order, search="zip")

    assert [entry["params"]["text"] for entry in entries] == ["Zips are late"]


@pytest.mark.parametrize(("role", "expected_amount"), [("sales", "10000.00"), ("finance", "10000.00"), ("buyer", None)])
def test_price_params_are_withheld_by_role(company, order, role, expected_amount):
    assert list_activity(company.get_user(role), order)[0]["params"]["amount"] == expected_amount


@pytest.mark.parametrize(("scope", "expected_count"), [("all", 1), ("highlights", 0)])
def test_only_the_full_history_lists_output_records(company, scope, expected_count):
    order = create_confirmed_order(company)
    record_output(company, order, 100)

    codes = [entry["code"] for entry in list_activity(company.admin, order, scope=scope)]

    assert codes.count("output_recorded") == expected_count


def test_shipment_entry_refers_to_the_shipment(company):
    order = create_confirmed_order(company)
    shipment = create_shipment(company, order, 400)

    entry = next(entry for entry in list_activity(company.admin, order) if entry["code"] == "shipment_recorded")

    assert (entry["refId"], entry["params"]) == (shipment["id"], {"shipmentNo": "SH-0001", "qty": 400})
