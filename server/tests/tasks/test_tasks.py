import pytest

from tests.sales_orders.factories import create_order
from tests.support.api import generate_id, get_date, get_error, run_concurrently
from tests.tasks.factories import assign_task, build_task, create_task


def list_titles(user, **query):
    return [task["title"] for task in user.list_items("/tasks", **query)]


def test_assignee_is_notified(company):
    assignee = company.add_user("sales", language="en")

    task = assign_task(company.admin, assignee, dueDate="2030-03-15")

    (notice,) = assignee.list_items("/messages")
    assert (notice["kind"], notice["refType"], notice["refId"]) == ("task", "task", task["id"])
    assert notice["text"] == "Admin assigned you “Send PP sample by courier”, due 15 Mar 2030."


def test_own_task_raises_no_notice(company):
    assign_task(company.admin, company.admin)

    assert company.admin.list_items("/messages") == []


def test_concurrent_replays_create_one_task_and_one_notice(company):
    sales, task_id = company.get_user("sales"), generate_id()

    run_concurrently([lambda: create_task(company, id=task_id)] * 5)

    assert (len(sales.list_items("/tasks")), len(sales.list_items("/messages"))) == (1, 1)


def test_replay_by_another_user_returns_409(company):
    task, sales = create_task(company), company.get_user("sales")

    assert get_error(sales.request("POST", "/tasks", build_task(sales, id=task["id"]))) == (409, "id_in_use")


def test_assigning_to_a_deactivated_user_returns_422(company):
    buyer = company.get_user("buyer")
    company.update_user(buyer, active=False)

    assert get_error(company.admin.request("POST", "/tasks", build_task(buyer))) == (422, "user_deactivated")


def test_task_names_its_linked_order(company):
    order = create_order(company)

    assert create_task(company, orderId=order["id"])["orderNo"] == order["orderNo"]


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [("mine", ["Received", "Own"]), ("assigned_by_me", ["Given"]), ("involving_me", ["Received", "Own", "Given"])],
)
def test_scope_selects_tasks_by_assignee_and_creator(company, scope, expected_titles):
    admin, sales = company.admin, company.get_user("sales")
    assign_task(sales, admin, title="Received")
    assign_task(admin, admin, title="Own")
    assign_task(admin, sales, title="Given")
    assign_task(sales, sales, title="Unrelated")

    assert list_titles(admin, scope=scope) == expected_titles


def test_administrator_lists_every_task(company):
    assign_task(company.get_user("sales"), company.get_user("buyer"), title="Between colleagues")

    assert list_titles(company.admin) == ["Between colleagues"]


def test_uninvolved_user_does_not_list_a_task(company):
    create_task(company)

    assert list_titles(company.get_user("buyer")) == []


def test_uninvolved_user_cannot_complete_a_task(company):
    response = company.get_user("buyer").request("POST", f"/tasks/{create_task(company)['id']}/complete")

    assert get_error(response) == (404, "not_found")


def test_open_tasks_are_listed_by_due_date(company):
    create_task(company, title="Later", dueDate=get_date(5))
    create_task(company, title="Overdue", dueDate=get_date(-1))

    assert list_titles(company.admin, done=False) == ["Overdue", "Later"]


def test_completing_twice_notifies_the_creator_once(company):
    task, sales = create_task(company), company.get_user("sales")

    run_concurrently([lambda: sales.post(f"/tasks/{task['id']}/complete")] * 2)

    assert [notice["refId"] for notice in company.admin.list_items("/messages")] == [task["id"]]


def test_reopened_task_counts_as_open_on_home(company):
    task, sales = create_task(company), company.get_user("sales")
    sales.post(f"/tasks/{task['id']}/complete")
    assert sales.get("/home")["openTaskCount"] == 0

    sales.post(f"/tasks/{task['id']}/reopen")

    assert sales.get("/home")["openTaskCount"] == 1


def test_assignee_can_patch_done(company):
    task = company.get_user("sales").patch(f"/tasks/{create_task(company)['id']}", {"version": 1, "done": True})

    assert (task["done"], task["allowedActions"]) == (True, ["reopen"])


def test_assignee_cannot_move_the_due_date(company):
    path = f"/tasks/{create_task(company)['id']}"

    response = company.get_user("sales").request("PATCH", path, {"version": 1, "dueDate": get_date(9)})

    assert get_error(response) == (403, "not_task_creator")


def test_reassigning_notifies_the_new_assignee(company):
    task, buyer = create_task(company), company.get_user("buyer")

    company.admin.patch(f"/tasks/{task['id']}", {"version": 1, "assigneeId": buyer.id})

    assert [notice["refId"] for notice in buyer.list_items("/messages")] == [task["id"]]


def test_edit_after_completion_with_a_stale_version_returns_409(company):
    path = f"/tasks/{create_task(company)['id']}"
    company.get_user("sales").post(f"{path}/complete")

    assert get_error(company.admin.request("PATCH", path, {"version": 1, "title": "New"})) == (409, "stale_version")
