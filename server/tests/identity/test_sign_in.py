import re
from datetime import timedelta
from unittest.mock import patch

import bcrypt
import time_machine

from seamport.core.clock import get_now
from tests.support.api import PASSWORD, ApiCompany, ApiUser, generate_email, get_error, parse_success

NEW_PASSWORD = "a different password"


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_code(client, mailer, email):
    parse_success(client.post("/auth/forgot-password", json={"email": email}))
    return re.search(r"[A-Z0-9]{10}", mailer.messages[-1].get_content()).group()


def reset_password(client, email, code):
    return client.post("/auth/reset-password", json={"email": email, "code": code, "password": NEW_PASSWORD})


def test_login_returns_a_working_token(client, company):
    user = ApiUser(client, parse_success(log_in(client, company.admin.email.upper())))

    assert user.get("/auth/me")["company"]["id"] == company.id


def test_wrong_password_and_unknown_email_get_the_same_response(client, company):
    wrong_password = log_in(client, company.admin.email, "wrong password")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert log_in(client, generate_email()).json() == wrong_password.json()


def test_password_is_checked_beyond_72_bytes(client):
    email = ApiCompany(client, password="密" * 30 + "甲").admin.email

    assert log_in(client, email, "密" * 30 + "甲").status_code == 200
    assert log_in(client, email, "密" * 30 + "乙").status_code == 401


def test_eleventh_attempt_after_ten_failures_returns_429(client, company):
    for _ in range(10):
        log_in(client, company.admin.email, "wrong password")

    assert get_error(log_in(client, company.admin.email)) == (429, "too_many_attempts")


def test_failed_attempts_expire(client, company):
    for _ in range(11):
        log_in(client, company.admin.email, "wrong password")

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert log_in(client, company.admin.email).status_code == 200


def test_successful_logins_are_not_rate_limited(client, company):
    assert {log_in(client, company.admin.email).status_code for _ in range(12)} == {200}


def test_token_expires_after_30_days(company):
    with time_machine.travel(get_now() + timedelta(days=31)):
        assert get_error(company.admin.request("GET", "/home")) == (401, "invalid_token")


def test_token_with_an_altered_signature_returns_401(company):
    company.admin.token = company.admin.token[:-6] + "AAAAAA"

    assert get_error(company.admin.request("GET", "/home")) == (401, "invalid_token")


def test_password_change_revokes_earlier_tokens(company):
    company.admin.post("/auth/change-password", {"currentPassword": PASSWORD, "password": NEW_PASSWORD})

    assert company.admin.request("GET", "/home").status_code == 401


def test_password_change_requires_the_current_password(company):
    request = {"currentPassword": "wrong password", "password": NEW_PASSWORD}

    assert get_error(company.admin.request("POST", "/auth/change-password", request)) == (422, "incorrect_password")


def test_mailed_code_sets_a_new_password(client, company, mailer):
    code = request_code(client, mailer, company.admin.email)

    parse_success(reset_password(client, company.admin.email, code))

    assert log_in(client, company.admin.email, NEW_PASSWORD).status_code == 200


def test_code_mail_uses_the_language_of_the_user(client, company, mailer):
    company.admin.patch("/auth/me", {"language": "zh"})

    request_code(client, mailer, company.admin.email)

    assert mailer.messages[-1]["Subject"] == "衣港登录验证码"


def test_forgotten_password_for_an_unknown_email_sends_nothing(client, mailer):
    response = client.post("/auth/forgot-password", json={"email": generate_email()})

    assert (response.status_code, mailer.messages) == (204, [])


def test_forgotten_password_hashes_a_code_for_an_unknown_email_too(client):
    with patch.object(bcrypt, "hashpw", wraps=bcrypt.hashpw) as hash_function:
        client.post("/auth/forgot-password", json={"email": generate_email()})

    assert hash_function.call_count == 1


def test_fourth_code_request_returns_429(client, company):
    request = {"email": company.admin.email}

    statuses = [client.post("/auth/forgot-password", json=request).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_sign_in_code_is_single_use(client, company, mailer):
    code = request_code(client, mailer, company.admin.email)
    parse_success(reset_password(client, company.admin.email, code))

    assert get_error(reset_password(client, company.admin.email, code)) == (422, "invalid_sign_in_code")


def test_sign_in_code_expires(client, company, mailer):
    code = request_code(client, mailer, company.admin.email)

    with time_machine.travel(get_now() + timedelta(minutes=31)):
        assert get_error(reset_password(client, company.admin.email, code)) == (422, "invalid_sign_in_code")


def test_failed_code_attempts_are_rate_limited(client, company, mailer):
    code = request_code(client, mailer, company.admin.email)
    for _ in range(10):
        reset_password(client, company.admin.email, "WRONGCODE2")

    assert reset_password(client, company.admin.email, code).status_code == 429


def test_code_from_an_administrator_resets_the_password(client, company):
    user = company.get_user("sales")
    code = company.admin.post(f"/users/{user.id}/sign-in-code")["code"]

    assert parse_success(reset_password(client, user.email, code))["user"]["id"] == user.id
