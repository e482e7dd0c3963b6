from tests.support.api import get_date


def build_task(assignee, **overrides):
    return {"title": "Send PP sample by courier", "assigneeId": assignee.id, "dueDate": get_date(3), **overrides}


def assign_task(creator, assignee, **overrides):
    return creator.post("/tasks", build_task(assignee, **overrides))


def create_task(company, **overrides):
    return assign_task(company.admin, company.get_user("sales"), **overrides)
