from uuid import UUID

import pytest
from sqlalchemy import event

from seamport.core.changes import TrackedSession
from tests.support.api import generate_id
from tests.tasks.factories import assign_task, create_task


@pytest.fixture
def push_gateway(app):
    app.state.push_gateway.pushes.clear()
    return app.state.push_gateway


@pytest.fixture
def fail_next_commit():
    """Return a function that makes the next commit of a request fail."""

    def raise_commit_error(_):
        raise RuntimeError("commit failed")

    yield lambda: event.listen(TrackedSession, "before_commit", raise_commit_error)
    event.remove(TrackedSession, "before_commit", raise_commit_error)


def test_assignee_receives_a_push_in_their_language(company, push_gateway):
    assignee = company.add_user("sales", language="zh")

    task = assign_task(company.admin, assignee, title="寄产前样", dueDate="2030-03-15")

    (push,) = push_gateway.pushes
    assert (push.user_id, push.target.ref_id) == (UUID(assignee.id), UUID(task["id"]))
    assert (push.title, push.body) == ("新任务", "Admin 给您分配了“寄产前样”，2030年3月15日到期。")


def test_replayed_create_sends_no_second_push(company, push_gateway):
    task_id = generate_id()

    create_task(company, id=task_id)
    create_task(company, id=task_id)

    assert len(push_gateway.pushes) == 1


def test_failed_commit_sends_no_push(company, push_gateway, fail_next_commit):
    company.get_user("sales")
    fail_next_commit()

    with pytest.raises(RuntimeError, match="commit failed"):
        create_task(company)

    assert push_gateway.pushes == []


def test_failed_delivery_keeps_the_notification(company, push_gateway, monkeypatch):
    async def raise_delivery_error(*_):
        raise ConnectionError

    monkeypatch.setattr(push_gateway, "send", raise_delivery_error)

    create_task(company)

    assert company.get_user("sales").get("/messages")["unreadCount"] == 1
