from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.settings import build_disposable_settings
from tests.sales_orders.factories import create_order
from tests.support.api import build_registration, get_error, parse_success, run_concurrently
from tests.support.apps import create_test_app


def request_registration(client, **overrides):
    return client.post("/auth/register", json=build_registration(**overrides))


def test_first_user_becomes_the_administrator(client):
    session = parse_success(request_registration(client))

    assert session["user"]["role"] == "admin"


def test_new_company_has_the_default_approval_threshold(client):
    assert parse_success(request_registration(client))["company"]["approvalThreshold"] == "50000"


def test_new_company_starts_with_common_sizes_in_order(company):
    assert [size["name"] for size in company.admin.list_items("/sizes")][:5] == ["XS", "S", "M", "L", "XL"]


def test_new_company_starts_with_common_colours(company):
    assert {"Black", "White", "Navy"} <= {colour["name"] for colour in company.admin.list_items("/colours")}


def test_email_is_unique_per_server_ignoring_case_and_spaces(client, company):
    assert get_error(request_registration(client, email=f" {company.admin.email.upper()} ")) == (422, "email_in_use")


def test_short_password_names_its_field(client):
    assert request_registration(client, password="short").json()["fields"]["password"]["code"] == "string_too_short"


def test_unknown_time_zone_returns_422(client):
    assert (
        request_registration(client, timeZone="Mars/Olympus").json()["fields"]["timeZone"]["code"]
        == "unknown_time_zone"
    )


def test_closed_server_accepts_exactly_one_company():
    with create_temporary_database("test") as database_url:
        settings = build_disposable_settings(database_url).model_copy(update={"open_registration": False})
        with TestClient(create_test_app(settings)) as client:
            responses = run_concurrently([lambda: request_registration(client)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403]


def test_base_currency_can_change_before_any_document(company):
    assert company.update_settings(baseCurrency="USD")["baseCurrency"] == "USD"


def test_base_currency_is_fixed_once_a_document_exists(company):
    create_order(company)

    response = company.admin.request("PATCH", "/company", {"version": 1, "baseCurrency": "USD"})

    assert get_error(response) == (422, "base_currency_fixed")


def test_company_update_with_a_stale_version_returns_409(company):
    company.update_settings(name="Renamed")

    assert get_error(company.admin.request("PATCH", "/company", {"version": 1, "name": "X"})) == (409, "stale_version")
