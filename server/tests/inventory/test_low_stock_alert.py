from tests.base_data.factories import create_material
from tests.inventory.factories import adjust_stock, create_stocked_material, issue_stock, receive_stock
from tests.support.api import ROLES, run_concurrently


def create_material_above_safety_stock(company):
    return create_stocked_material(company, 120, safetyStock="100")


def set_safety_stock(company, material, safety_stock):
    path = f"/materials/{material['id']}"
    company.admin.patch(path, {"version": company.admin.get(path)["version"], "safetyStock": safety_stock})


def count_alerts(user):
    return sum(alert["kind"] == "low_stock" for alert in user.list_items("/alerts"))


def test_issue_below_the_safety_stock_raises_an_alert(company):
    material = create_material_above_safety_stock(company)

    issue_stock(company, material, 30)

    assert [(alert["kind"], alert["refId"]) for alert in company.admin.list_items("/alerts")] == [
        ("low_stock", material["id"])
    ]


def test_alert_is_counted_on_home(company):
    issue_stock(company, create_material_above_safety_stock(company), 30)

    assert company.admin.get("/home")["unreadAlertCount"] == 1


def test_stock_equal_to_the_safety_stock_raises_no_alert(company):
    issue_stock(company, create_material_above_safety_stock(company), 20)

    assert count_alerts(company.admin) == 0


def test_alert_is_not_repeated_before_stock_recovers(company):
    material = create_material_above_safety_stock(company)

    issue_stock(company, material, 30)
    receive_stock(company, material, 9)
    issue_stock(company, material, 30)

    assert count_alerts(company.admin) == 1


def test_alert_is_raised_again_after_stock_recovers(company):
    material = create_material_above_safety_stock(company)

    issue_stock(company, material, 30)
    receive_stock(company, material, 10)
    issue_stock(company, material, 1)

    assert count_alerts(company.admin) == 2


def test_concurrent_issues_raise_one_alert(company):
    material = create_material_above_safety_stock(company)

    run_concurrently([lambda: issue_stock(company, material, 10)] * 8)

    assert count_alerts(company.admin) == 1


def test_count_below_the_safety_stock_raises_an_alert(company):
    adjust_stock(company, create_material_above_safety_stock(company), 99)

    assert count_alerts(company.admin) == 1


def test_first_receipt_below_the_safety_stock_raises_no_alert(company):
    receive_stock(company, create_material(company, safetyStock="100"), 60)

    assert count_alerts(company.admin) == 0


def test_raising_the_safety_stock_above_on_hand_raises_an_alert(company):
    set_safety_stock(company, create_material_above_safety_stock(company), "150")

    assert count_alerts(company.admin) == 1


def test_lowering_the_safety_stock_to_on_hand_counts_as_recovery(company):
    material = create_material_above_safety_stock(company)
    issue_stock(company, material, 30)

    set_safety_stock(company, material, "90")
    issue_stock(company, material, 1)

    assert count_alerts(company.admin) == 2


def test_alert_goes_to_admin_buyer_and_warehouse(company):
    users = {role: company.get_user(role) for role in ROLES}

    issue_stock(company, create_material_above_safety_stock(company), 30)

    assert {role for role, user in users.items() if count_alerts(user)} == {"admin", "buyer", "warehouse"}
