from uuid import UUID

import pytest

from seamport.sales_orders.bom import list_order_bom
from tests.base_data.factories import create_material
from tests.sales_orders.factories import (
    amend_order,
    build_line,
    create_confirmed_order,
    create_order,
    read_order,
    request_order_update,
    update_order,
)
from tests.samples.factories import build_bom_line, create_sample
from tests.shipments.factories import create_shipment
from tests.support.api import get_error

NAVY_AND_WHITE_LINES = [build_line(colour="Navy", qty=600), build_line(colour="White", qty=400)]


@pytest.fixture
def fabric(company):
    return create_material(company)


@pytest.fixture
def sample(company, fabric):
    return create_sample(company, bom=[build_bom_line(fabric, wastagePct="0", colours=["Navy"])])


def get_required_qty(session, order):
    return sum(line.piece_count * line.usage_per_piece for line in list_order_bom(session, UUID(order["id"])))


def test_order_copies_the_bom_of_its_sample(company, sample):
    assert create_order(company, sampleId=sample["id"])["bom"] == sample["bom"]


def test_editing_the_sample_leaves_the_order_unchanged(company, sample):
    order = create_order(company, sampleId=sample["id"])

    company.admin.patch(f"/samples/{sample['id']}", {"version": sample["version"], "bom": []})

    assert read_order(company, order)["bom"] == sample["bom"]


def test_line_limited_to_a_colour_covers_only_its_pieces(company, session, sample):
    order = create_order(company, sampleId=sample["id"], lines=NAVY_AND_WHITE_LINES)

    assert get_required_qty(session, order) == 720


def test_line_limited_to_a_size_covers_only_its_pieces(company, session, fabric):
    order = create_order(company, lines=[build_line(size="S", qty=100), build_line(size="L", qty=300)])

    update_order(company, order, bom=[build_bom_line(fabric, sizes=["L"])])

    assert get_required_qty(session, order) == 360


def test_editing_draft_lines_updates_the_requirement(company, session, sample):
    order = create_order(company, sampleId=sample["id"])

    update_order(company, order, lines=NAVY_AND_WHITE_LINES)

    assert get_required_qty(session, order) == 720


def test_amending_lines_updates_the_requirement(company, session, sample):
    order = create_confirmed_order(company, sampleId=sample["id"])

    amend_order(company, order, lines=NAVY_AND_WHITE_LINES)

    assert get_required_qty(session, order) == 720


def test_changing_the_sample_of_a_draft_copies_its_bom(company, sample):
    order = create_order(company, sampleId=create_sample(company)["id"])

    assert update_order(company, order, sampleId=sample["id"])["bom"] == sample["bom"]


def test_bom_of_a_confirmed_order_is_editable(company, fabric):
    order = update_order(company, create_confirmed_order(company), bom=[build_bom_line(fabric, usagePerPiece="1.35")])

    assert order["bom"][0]["usagePerPiece"] == "1.35"


def test_bom_of_a_shipped_order_is_locked(company, fabric):
    order = create_confirmed_order(company)
    create_shipment(company, order, isFinal=True)

    response = request_order_update(company, order, bom=[build_bom_line(fabric)])

    assert get_error(response) == (409, "order_field_locked")


def test_copied_limit_to_an_unordered_colour_can_be_kept(company, fabric, sample):
    order = create_order(company, sampleId=sample["id"], lines=[build_line(colour="White")])

    updated_order = update_order(company, order, bom=[build_bom_line(fabric, colours=["Navy"])])

    assert updated_order["bom"][0]["colours"] == ["Navy"]


def test_limit_to_an_unknown_colour_returns_422(company, fabric):
    response = request_order_update(company, create_order(company), bom=[build_bom_line(fabric, colours=["Teal"])])

    assert get_error(response) == (422, "bom_limit_unknown")


def test_repeat_order_copies_the_bom_of_the_earlier_order(company, fabric, sample):
    earlier_order = create_confirmed_order(company, sampleId=sample["id"])
    earlier_order = update_order(company, earlier_order, bom=[build_bom_line(fabric, usagePerPiece="1.35")])

    order = create_order(company, sampleId=sample["id"], repeatOfId=earlier_order["id"])

    assert (order["repeatOfOrderNo"], order["bom"]) == (earlier_order["orderNo"], earlier_order["bom"])


def test_limit_in_another_case_covers_the_ordered_colour(company, session, fabric):
    order = create_order(company, lines=NAVY_AND_WHITE_LINES)
    update_order(company, order, bom=[build_bom_line(fabric, colours=["navy"])])
    assert get_required_qty(session, order) == 720
