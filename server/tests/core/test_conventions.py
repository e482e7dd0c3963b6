"""The conventions of every resource, shown on parties and materials."""

import pytest

from tests.base_data.factories import build_material, build_party, create_customer, create_material
from tests.support.api import generate_id, get_error, run_concurrently


def request_party_update(company, party, **changes):
    return company.admin.request("PATCH", f"/parties/{party['id']}", {"version": party["version"], **changes})


def test_health_returns_204(client):
    assert (client.get("/health").status_code, client.head("/health").status_code) == (204, 204)


def test_unknown_route_has_the_common_error_shape(client):
    assert client.get("/nothing").json() == {"code": "not_found", "message": "Not Found", "params": {}, "fields": {}}


def test_repeated_create_returns_the_stored_record(company):
    first = create_customer(company, id=generate_id(), name="First")

    assert create_customer(company, id=first["id"], name="Second") == first


def test_repeated_create_is_answered_before_any_rule(company):
    request = build_material(id=generate_id(), code="F-1")
    first = company.admin.post("/materials", request)

    assert company.admin.post("/materials", request) == first


def test_concurrent_creates_with_one_id_store_one_record(company):
    request = build_party(id=generate_id())

    run_concurrently([lambda: company.admin.post("/parties", request)] * 10)

    assert len(company.admin.list_items("/parties")) == 1


def test_id_of_another_user_returns_409_without_the_record(company, other_company):
    party = create_customer(other_company, name="Confidential")

    response = company.admin.request("POST", "/parties", build_party(id=party["id"]))

    assert get_error(response) == (409, "id_in_use")
    assert "Confidential" not in response.text


def test_patch_changes_only_the_given_fields(company):
    party = create_customer(company)

    assert request_party_update(company, party, name="New").json() == {**party, "name": "New", "version": 2}


def test_patch_with_a_stale_version_returns_409(company):
    party = create_customer(company)
    request_party_update(company, party, name="New")

    assert get_error(request_party_update(company, party, name="Newer")) == (409, "stale_version")


def test_patch_rejects_null_for_a_required_field(company):
    assert request_party_update(company, create_customer(company), name=None).json()["fields"].keys() == {"name"}


def test_patch_rejects_an_unknown_field(company):
    assert request_party_update(company, create_customer(company), title="X").json()["fields"].keys() == {"title"}


def test_pages_cover_rows_with_equal_sort_values_once(company):
    expected_ids = {create_customer(company, name="Same")["id"] for _ in range(5)}

    first_page = company.admin.get("/parties", limit=3)
    second_page = company.admin.get("/parties", limit=3, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in first_page["items"] + second_page["items"]) == sorted(expected_ids)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["!", "bm90IGpzb24=", "WzFd", "NQ=="])
def test_malformed_cursor_returns_422(company, cursor):
    assert get_error(company.admin.request("GET", "/parties", params={"cursor": cursor})) == (422, "invalid_cursor")


def test_page_size_above_200_names_the_limit(company):
    response = company.admin.request("GET", "/parties", params={"limit": 201})

    assert response.json()["fields"]["limit"]["params"] == {"le": 200}


@pytest.mark.parametrize(("search", "expected_name"), [("%", "100% Cotton"), ("_", "A_B"), ("宁波", "宁波纺织")])
def test_search_matches_text_literally(company, search, expected_name):
    for name in ("100% Cotton", "A_B", "宁波纺织"):
        create_customer(company, name=name)

    assert [party["name"] for party in company.admin.list_items("/parties", search=search)] == [expected_name]


def test_decimal_is_returned_in_plain_notation(company):
    assert create_material(company, safetyStock="1e3")["safetyStock"] == "1000"


@pytest.mark.parametrize("value", ["NaN", "Infinity", "-1", "1e30", "0.00001", "abc"])
def test_invalid_decimal_names_its_field(company, value):
    response = company.admin.request("POST", "/materials", build_material(safetyStock=value))

    assert (response.status_code, response.json()["fields"].keys()) == (422, {"safetyStock"})


def test_nul_character_names_its_field(company):
    response = company.admin.request("POST", "/parties", build_party(name="a\x00b"))

    assert response.json()["fields"]["name"]["code"] == "nul_character"


def test_email_with_an_encoded_word_names_its_field(company):
    response = company.admin.request("POST", "/parties", build_party(email="=?utf-8?q?a=0D=0Ab?=@example.com"))

    assert (response.status_code, response.json()["fields"].keys()) == (422, {"email"})


def test_json_body_above_2_mb_returns_413(company):
    response = company.admin.request("POST", "/parties", build_party(address="x" * 2 * 1024 * 1024))

    assert (get_error(response), response.json()["params"]) == ((413, "body_too_large"), {"maxMegabytes": 2})
