from datetime import timedelta

import pytest
import time_machine

from seamport.core.clock import get_now
from tests.identity.factories import create_invite
from tests.support.api import PASSWORD, build_join_request, get_error, parse_success, run_concurrently


def request_join(client, code):
    return client.post("/auth/join", json=build_join_request(code))


def request_user_update(administrator, user, **changes):
    return administrator.request("PATCH", f"/users/{user.id}", {"version": 1, **changes})


def test_invite_code_carries_its_role_and_company(client, company):
    session = parse_success(request_join(client, create_invite(company, "warehouse")["code"]))

    assert (session["user"]["role"], session["company"]["id"]) == ("warehouse", company.id)


def test_invite_code_is_accepted_as_the_app_displays_it(client, company):
    code = create_invite(company)["code"]

    assert request_join(client, f" {code[:5]}-{code[5:]} ".lower()).status_code == 201


def test_invite_code_admits_one_of_several_concurrent_users(client, company):
    code = create_invite(company)["code"]

    responses = run_concurrently([lambda: request_join(client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_invite_code_expires_after_7_days(client, company):
    code = create_invite(company)["code"]

    with time_machine.travel(get_now() + timedelta(days=7, minutes=1)):
        assert get_error(request_join(client, code)) == (422, "invalid_invite_code")


def test_revoked_invite_code_is_refused(client, company):
    invite = create_invite(company)
    company.admin.post(f"/invites/{invite['id']}/revoke")

    assert get_error(request_join(client, invite["code"])) == (422, "invalid_invite_code")


@pytest.mark.parametrize(
    ("changes", "expected_status"), [({"active": False}, 422), ({"role": "sales"}, 422), ({"role": "admin"}, 201)]
)
def test_invite_code_works_only_while_its_issuer_is_an_administrator(client, company, changes, expected_status):
    issuer = company.add_user("admin")
    code = issuer.post("/invites", {"role": "admin"})["code"]

    company.update_user(issuer, **changes)

    assert request_join(client, code).status_code == expected_status


def test_failed_invite_attempts_are_rate_limited_by_address(client):
    statuses = [request_join(client, "WRONGCODE2").status_code for _ in range(101)]

    assert statuses[-2:] == [422, 429]


def test_role_change_applies_to_an_issued_token(company):
    user = company.get_user("sales")

    company.update_user(user, role="admin")

    assert user.request("GET", "/invites").status_code == 200


def test_deactivation_applies_to_an_issued_token(company):
    user = company.get_user("sales")

    company.update_user(user, active=False)

    assert user.request("GET", "/home").status_code == 401


def test_reactivation_does_not_revive_an_old_token(company):
    user = company.get_user("sales")
    company.update_user(user, active=False)

    company.update_user(user, active=True)

    assert user.request("GET", "/home").status_code == 401


def test_deactivated_user_cannot_log_in(client, company):
    user = company.get_user("sales")
    company.update_user(user, active=False)

    response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert get_error(response) == (401, "account_deactivated")


def test_last_administrator_cannot_be_demoted(company):
    assert get_error(request_user_update(company.admin, company.admin, role="sales")) == (422, "last_administrator")


def test_last_administrator_cannot_be_deactivated(company):
    assert get_error(request_user_update(company.admin, company.admin, active=False)) == (422, "last_administrator")


def test_two_administrators_cannot_demote_each_other_concurrently(company):
    first, second = company.admin, company.add_user("admin")

    responses = run_concurrently(
        [
            lambda: request_user_update(first, second, role="sales"),
            lambda: request_user_update(second, first, role="sales"),
        ]
    )

    assert [response.is_success for response in responses].count(True) == 1
