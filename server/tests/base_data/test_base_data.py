import pytest

from tests.base_data.factories import (
    archive_record,
    build_material,
    build_party,
    create_customer,
    create_material,
    create_size,
    create_supplier,
    create_worker,
)
from tests.sales_orders.factories import create_order, read_order
from tests.support.api import get_error, run_concurrently


def test_sales_may_create_a_customer(company):
    assert company.get_user("sales").request("POST", "/parties", build_party()).status_code == 201


def test_sales_may_not_create_a_supplier(company):
    response = company.get_user("sales").request("POST", "/parties", build_party(type="supplier"))

    assert get_error(response) == (403, "role_required")


def test_parties_filter_by_type(company):
    create_customer(company)
    supplier = create_supplier(company)

    assert company.admin.list_items("/parties", type="supplier") == [supplier]


def test_archived_party_leaves_the_list(company):
    archive_record(company, "/parties", create_customer(company))

    assert company.admin.list_items("/parties") == []
    assert len(company.admin.list_items("/parties", archived=True)) == 1


def test_archived_customer_stays_on_its_order(company):
    customer = create_customer(company, name="Arlet")
    order = create_order(company, customerId=customer["id"])

    archive_record(company, "/parties", customer)

    assert read_order(company, order)["customerName"] == "Arlet"


def test_material_code_is_unique_ignoring_case_and_spaces(company):
    create_material(company, code="F-100")

    response = company.admin.request("POST", "/materials", build_material(code=" f-100 "))

    assert response.json()["fields"]["code"]["code"] == "duplicate_value"


def test_concurrent_materials_with_one_code_create_one(company):
    responses = run_concurrently([lambda: company.admin.request("POST", "/materials", build_material(code="F-1"))] * 5)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


def test_another_company_may_use_the_same_material_code(company, other_company):
    create_material(other_company, code="F-100")

    assert create_material(company, code="F-100")["code"] == "F-100"


def test_material_keeps_its_own_code_on_update(company):
    material = create_material(company, code="F-100")

    assert company.admin.patch(f"/materials/{material['id']}", {"version": 1, "code": "f-100"})["code"] == "f-100"


def test_default_supplier_must_be_a_supplier(company):
    response = company.admin.request("POST", "/materials", build_material(supplierId=create_customer(company)["id"]))

    assert get_error(response) == (422, "wrong_party_type")


@pytest.mark.parametrize("name", ["00", "0", "3-4", "均码"])
def test_size_name_stays_as_typed(company, name):
    assert create_size(company, name=name)["name"] == name


def test_new_size_is_listed_last(company):
    create_size(company, name="00")

    assert company.admin.list_items("/sizes")[-1]["name"] == "00"


@pytest.mark.parametrize(
    ("role", "expected_rate"),
    [("admin", "2"), ("finance", "2"), ("sales", None), ("buyer", None), ("production", None), ("warehouse", None)],
)
def test_piece_rate_is_withheld_by_role(company, role, expected_rate):
    create_worker(company, pieceRate="2")

    assert company.get_user(role).list_items("/workers")[0]["pieceRate"] == expected_rate
