from tests.support.api import get_date


def build_work_log(**overrides):
    return {"date": get_date(), "text": "Checked the lab dips", **overrides}


def write_work_log(user, **overrides):
    return user.post("/work-logs", build_work_log(**overrides))


def create_work_log(company):
    return write_work_log(company.admin)


def build_comparison_query(left_user, right_user, **overrides):
    users = {"leftUserId": left_user.id, "rightUserId": right_user.id}
    return {**users, "leftDate": get_date(), "rightDate": get_date(), **overrides}
