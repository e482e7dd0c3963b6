from tests.base_data.factories import create_customer, create_supplier
from tests.inventory.factories import create_stocked_material, issue_stock
from tests.sales_orders.factories import create_pending_order
from tests.samples.factories import create_sample
from tests.tasks.factories import assign_task


def test_new_company_has_zero_counts(company):
    home = company.admin.get("/home")

    assert (home["pendingApprovalCount"], home["openTaskCount"], home["unreadAlertCount"]) == (0, 0, 0)


def test_supplier_alone_keeps_the_empty_state(company):
    create_supplier(company)

    assert company.admin.get("/home")["hasCustomerOrSample"] is False


def test_customer_ends_the_empty_state(company):
    create_customer(company)

    assert company.admin.get("/home")["hasCustomerOrSample"] is True


def test_sample_ends_the_empty_state(company):
    create_sample(company)

    assert company.admin.get("/home")["hasCustomerOrSample"] is True


def test_pending_approval_counts_for_the_approver_only(company):
    create_pending_order(company)

    assert company.admin.get("/home")["pendingApprovalCount"] == 1
    assert company.get_user("sales").get("/home")["pendingApprovalCount"] == 0


def test_open_task_counts_for_the_assignee_only(company):
    assignee = company.get_user("buyer")
    assign_task(company.admin, assignee)

    assert (assignee.get("/home")["openTaskCount"], company.admin.get("/home")["openTaskCount"]) == (1, 0)


def test_low_stock_counts_as_an_unread_alert(company):
    issue_stock(company, create_stocked_material(company, 120, safetyStock="100"), 30)

    assert company.admin.get("/home")["unreadAlertCount"] == 1
