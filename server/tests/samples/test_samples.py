from functools import partial

import pytest

from tests.base_data.factories import create_customer, create_material, create_supplier
from tests.samples.factories import build_bom_line, build_sample, create_sample
from tests.support.api import generate_id, get_error, run_concurrently


def request_update(company, sample, **changes):
    return company.admin.request("PATCH", f"/samples/{sample['id']}", {"version": sample["version"], **changes})


def change_status(company, sample, status):
    return company.admin.request("POST", f"/samples/{sample['id']}/status", {"status": status})


def test_sizes_keep_their_text_and_order(company):
    sizes = ["00", "0", "3-4", "均码"]

    sample = create_sample(company, sizes=sizes)

    assert company.admin.get(f"/samples/{sample['id']}")["sizes"] == sizes


def test_bom_lines_keep_their_order_and_name_their_material(company):
    fabric, button = create_material(company, name="Piqué"), create_material(company, name="Button", kind="trim")

    sample = create_sample(company, bom=[build_bom_line(fabric, colours=["Navy"]), build_bom_line(button)])

    lines = [(line["material"]["name"], line["colours"]) for line in sample["bom"]]
    assert lines == [("Piqué", ["Navy"]), ("Button", [])]


def test_style_no_is_unique_ignoring_case_and_surrounding_spaces(company):
    create_sample(company, styleNo="P2701")

    response = company.admin.request("POST", "/samples", build_sample(styleNo=" p2701 "))

    assert get_error(response) == (422, "duplicate_value")


def test_two_companies_may_use_the_same_style_no(company, other_company):
    create_sample(company, styleNo="P2701")

    assert create_sample(other_company, styleNo="P2701")["styleNo"] == "P2701"


def test_concurrent_replays_create_one_sample(company):
    create = partial(company.admin.post, "/samples", build_sample(id=generate_id()))

    run_concurrently([create] * 4)

    assert len(company.admin.list_items("/samples")) == 1


def test_duplicate_size_returns_422(company):
    response = company.admin.request("POST", "/samples", build_sample(sizes=["M", "m"]))

    assert response.json()["fields"]["sizes"]["code"] == "duplicate_item"


def test_supplier_as_customer_returns_422(company):
    response = company.admin.request("POST", "/samples", build_sample(customerId=create_supplier(company)["id"]))

    assert get_error(response) == (422, "wrong_party_type")


def test_bom_above_200_lines_returns_422_with_the_limit(company):
    bom = [build_bom_line(create_material(company))] * 201

    response = company.admin.request("POST", "/samples", build_sample(bom=bom))

    assert response.json()["fields"]["bom"]["params"]["maxLength"] == 200


def test_bom_line_limited_to_an_unknown_colour_returns_422(company):
    bom = [build_bom_line(create_material(company), colours=["Red"])]

    response = company.admin.request("POST", "/samples", build_sample(bom=bom))

    assert get_error(response) == (422, "bom_limit_unknown")


def test_removing_a_colour_that_a_bom_line_is_limited_to_returns_422(company):
    sample = create_sample(company, bom=[build_bom_line(create_material(company), colours=["Navy"])])

    assert get_error(request_update(company, sample, colours=["White"])) == (422, "bom_limit_unknown")


def test_update_replaces_the_bom(company):
    material = create_material(company)
    sample = create_sample(company, bom=[build_bom_line(material)])

    updated = request_update(company, sample, bom=[build_bom_line(material, usagePerPiece="0.9")]).json()

    assert [line["usagePerPiece"] for line in updated["bom"]] == ["0.9"]


def test_update_keeps_omitted_fields(company):
    sample = create_sample(company, hsCode="6105.10", bom=[build_bom_line(create_material(company))])

    updated = request_update(company, sample, name="Polo").json()

    assert updated == {**sample, "name": "Polo", "version": 2}


def test_update_clears_the_customer(company):
    sample = create_sample(company, customerId=create_customer(company)["id"])

    assert request_update(company, sample, customerId=None).json()["customerName"] is None


def test_update_with_a_stale_version_returns_409(company):
    sample = create_sample(company)
    request_update(company, sample, name="Polo")

    assert get_error(request_update(company, sample, name="Shirt")) == (409, "stale_version")


def test_sent_sample_can_be_approved_or_rejected(company):
    sample = change_status(company, create_sample(company), "sent").json()

    assert {"approve", "reject"} <= set(sample["allowedActions"])


def test_rejecting_a_draft_returns_409(company):
    assert get_error(change_status(company, create_sample(company), "rejected")) == (409, "invalid_transition")


def test_buyer_has_no_allowed_actions(company):
    sample = create_sample(company)

    assert company.get_user("buyer").get(f"/samples/{sample['id']}")["allowedActions"] == []


@pytest.mark.parametrize("search", ["k27", "jacket", "kestrel"])
def test_search_matches_style_no_name_and_customer(company, search):
    customer = create_customer(company, name="Kestrel Outdoor")
    create_sample(company, styleNo="K2710", name="Trail jacket", customerId=customer["id"])
    create_sample(company, styleNo="P2701")

    assert [sample["styleNo"] for sample in company.admin.list_items("/samples", search=search)] == ["K2710"]


def test_list_filters_by_status(company):
    create_sample(company)
    sent_sample = change_status(company, create_sample(company), "sent").json()

    assert [sample["id"] for sample in company.admin.list_items("/samples", status="sent")] == [sent_sample["id"]]


def test_list_pages_newest_first(company):
    for style_no in ("A", "B", "C"):
        create_sample(company, styleNo=style_no)

    first_page = company.admin.get("/samples", limit=2)
    second_page = company.admin.get("/samples", limit=2, cursor=first_page["nextCursor"])

    assert [sample["styleNo"] for sample in first_page["items"] + second_page["items"]] == ["C", "B", "A"]


def test_bom_limit_matches_a_colour_and_a_size_ignoring_case(company):
    bom = [build_bom_line(create_material(company), colours=["NAVY"], sizes=["xl"])]
    assert company.admin.request("POST", "/samples", build_sample(bom=bom)).status_code == 201


def test_changing_the_case_of_a_colour_keeps_the_line_that_is_limited_to_it(company):
    sample = create_sample(company, bom=[build_bom_line(create_material(company), colours=["Navy"])])
    assert request_update(company, sample, colours=["NAVY", "White"]).status_code == 200
