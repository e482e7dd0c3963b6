import pytest

from tests.customs.factories import (
    build_customs_contract,
    build_customs_entry,
    create_balanced_contract,
    create_customs_contract,
    get_latest_customs_entry,
    record_customs_entry,
)
from tests.support.api import generate_id, get_error, run_concurrently


def request_contract(company, **overrides):
    return company.admin.request("POST", "/customs-contracts", build_customs_contract(company, **overrides))


def request_entry(company, contract, kind, qty, **overrides):
    request = build_customs_entry(contract, kind, qty, **overrides)
    return company.admin.request("POST", f"/customs-contracts/{contract['id']}/entries", request)


def request_update(company, contract, **changes):
    body = {"version": contract["version"], **changes}
    return company.admin.request("PATCH", f"/customs-contracts/{contract['id']}", body)


def request_write_off(company, contract):
    return company.admin.request("POST", f"/customs-contracts/{contract['id']}/write-off")


def request_void(company, contract):
    entry = get_latest_customs_entry(company, contract)
    return company.admin.request("POST", f"/customs-entries/{entry['id']}/void", {"reason": "Wrong declaration"})


@pytest.fixture
def contract(company):
    return create_customs_contract(company)


@pytest.fixture
def written_off_contract(company):
    return request_write_off(company, create_balanced_contract(company)).json()


def test_material_balance_separates_usage_from_disposal(company, contract):
    record_customs_entry(company, contract, "usage", "1000.5")

    [line] = record_customs_entry(company, contract, "destroyed", "99.5")["materialAllowances"]

    assert (line["usedQty"], line["disposedQty"], line["remainingQty"]) == ("1000.5", "99.5", "100.0")


def test_export_matches_the_style_ignoring_case(company, contract):
    [line] = record_customs_entry(company, contract, "export", 400, styleNo="p2701")["productAllowances"]

    assert (line["exportedQty"], line["remainingQty"]) == (400, 600)


@pytest.mark.parametrize(("kind", "qty"), [("usage", "1200.01"), ("re_exported", "1201"), ("export", 1001)])
def test_entry_above_the_allowance_returns_422(company, contract, kind, qty):
    assert get_error(request_entry(company, contract, kind, qty)) == (422, "customs_allowance_exceeded")


def test_concurrent_entries_cannot_exceed_the_allowance(company, contract):
    responses = run_concurrently([lambda: request_entry(company, contract, "usage", "700")] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_replayed_entry_is_counted_once(company, contract):
    entry_id = generate_id()
    record_customs_entry(company, contract, "usage", "1200", id=entry_id)

    [line] = record_customs_entry(company, contract, "usage", "1200", id=entry_id)["materialAllowances"]

    assert line["usedQty"] == "1200"


def test_entry_for_a_style_outside_the_contract_returns_422(company, contract):
    assert get_error(request_entry(company, contract, "export", 1, styleNo="T9")) == (422, "customs_line_not_found")


def test_usage_without_a_material_returns_422(company, contract):
    response = request_entry(company, contract, "usage", "1", materialId=None, styleNo="P2701")

    assert get_error(response) == (422, "customs_line_not_found")


def test_fractional_export_returns_422(company, contract):
    assert get_error(request_entry(company, contract, "export", "1.5")) == (422, "whole_pieces_required")


def test_voiding_an_entry_restores_the_balance(company, contract):
    record_customs_entry(company, contract, "usage", "300")

    assert request_void(company, contract).json()["materialAllowances"][0]["remainingQty"] == "1200"


def test_write_off_with_one_unbalanced_line_names_it(company, contract):
    record_customs_entry(company, contract, "usage", "1150")
    record_customs_entry(company, contract, "export", 1000)

    response = request_write_off(company, contract)

    assert get_error(response) == (422, "customs_unbalanced")
    assert response.json()["params"]["lines"] == [{"name": "Cotton jersey", "remainingQty": "50"}]


def test_write_off_names_every_unbalanced_line(company, contract):
    assert request_write_off(company, contract).json()["params"]["names"] == "Cotton jersey, P2701"


@pytest.mark.parametrize("kind", ["carried_forward", "sold_domestically", "re_exported", "destroyed"])
def test_disposal_of_the_remainder_allows_write_off(company, contract, kind):
    record_customs_entry(company, contract, "usage", "1150")
    record_customs_entry(company, contract, kind, "50")
    record_customs_entry(company, contract, "export", 1000)

    assert request_write_off(company, contract).json()["status"] == "written_off"


def test_allowance_can_be_amended_down_to_the_recorded_qty(company, contract):
    record_customs_entry(company, contract, "export", 980)

    amended = request_update(company, contract, productAllowances=[{"styleNo": "P2701", "qty": 980}]).json()

    assert amended["productAllowances"][0]["remainingQty"] == 0


@pytest.mark.parametrize("allowances", [[{"styleNo": "P2701", "qty": 979}], []])
def test_allowance_below_the_recorded_qty_returns_422(company, contract, allowances):
    record_customs_entry(company, contract, "export", 980)

    response = request_update(company, contract, productAllowances=allowances)

    assert get_error(response) == (422, "customs_allowance_below_recorded")


def test_amending_products_keeps_the_materials(company, contract):
    amended = request_update(company, contract, productAllowances=[]).json()

    assert amended["materialAllowances"] == contract["materialAllowances"]


def test_entry_on_a_written_off_contract_returns_409(company, written_off_contract):
    assert get_error(request_entry(company, written_off_contract, "usage", "1")) == (409, "customs_written_off")


def test_amending_a_written_off_contract_returns_409(company, written_off_contract):
    assert get_error(request_update(company, written_off_contract, notes="x")) == (409, "customs_written_off")


def test_voiding_on_a_written_off_contract_returns_409(company, written_off_contract):
    assert get_error(request_void(company, written_off_contract)) == (409, "customs_written_off")


def test_contract_without_lines_returns_422(company):
    response = request_contract(company, materialAllowances=[], productAllowances=[])

    assert get_error(response) == (422, "customs_lines_required")


def test_repeated_style_returns_422(company):
    allowances = [{"styleNo": "P2701", "qty": 1}, {"styleNo": "p2701", "qty": 2}]

    assert get_error(request_contract(company, productAllowances=allowances)) == (422, "customs_duplicate_line")


def test_duplicate_contract_number_returns_422(company, contract):
    assert get_error(request_contract(company, contractNo=contract["contractNo"])) == (422, "duplicate_value")


def test_list_filters_by_status(company, contract, written_off_contract):
    assert [item["id"] for item in company.admin.list_items("/customs-contracts", status="open")] == [contract["id"]]


def test_sales_has_no_actions(company, contract):
    assert company.get_user("sales").get(f"/customs-contracts/{contract['id']}")["allowedActions"] == []
