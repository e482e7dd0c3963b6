from tests.support.api import generate_id, get_date, get_error, run_concurrently
from tests.tasks.factories import create_task
from tests.work_logs.factories import build_comparison_query, build_work_log, create_work_log, write_work_log


def test_concurrent_entries_for_one_day_store_one(company):
    responses = run_concurrently([lambda: company.admin.request("POST", "/work-logs", build_work_log())] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "work_log_exists")]


def test_replay_returns_the_stored_entry(company):
    log_id = generate_id()

    assert write_work_log(company.admin, id=log_id) == write_work_log(company.admin, id=log_id, text="Changed")


def test_entry_for_tomorrow_returns_422(company):
    response = company.admin.request("POST", "/work-logs", build_work_log(date=get_date(1)))

    assert get_error(response) == (422, "work_log_in_future")


def test_colleague_lists_entries_newest_first(company):
    write_work_log(company.admin, date=get_date(-1), text="Yesterday")
    write_work_log(company.admin, text="Today")

    assert [log["text"] for log in company.get_user("buyer").list_items("/work-logs")] == ["Today", "Yesterday"]


def test_author_edits_the_text(company):
    log = company.admin.patch(f"/work-logs/{create_work_log(company)['id']}", {"version": 1, "text": "Revised"})

    assert (log["text"], log["version"]) == ("Revised", 2)


def test_administrator_cannot_edit_the_entry_of_a_colleague(company):
    log = write_work_log(company.get_user("sales"))

    response = company.admin.request("PATCH", f"/work-logs/{log['id']}", {"version": 1, "text": "Revised"})

    assert get_error(response) == (403, "not_work_log_author")


def test_comparison_of_two_users_has_null_text_for_a_missing_entry(company):
    sales = company.get_user("sales")
    write_work_log(sales, text="Visited the mill")

    comparison = company.admin.get("/work-logs/comparison", **build_comparison_query(sales, company.admin))

    assert (comparison["left"]["text"], comparison["right"]["text"]) == ("Visited the mill", None)


def test_comparison_of_two_dates_counts_the_tasks_completed_on_each(company):
    sales = company.get_user("sales")
    sales.post(f"/tasks/{create_task(company)['id']}/complete")

    comparison = sales.get("/work-logs/comparison", **build_comparison_query(sales, sales, leftDate=get_date(-1)))

    assert (comparison["left"]["completedTaskCount"], comparison["right"]["completedTaskCount"]) == (0, 1)
