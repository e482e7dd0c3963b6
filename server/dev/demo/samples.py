from functools import partial
from uuid import uuid4

from dev.demo.catalogue import EXTRA_COLOURS, STYLES, Style
from dev.demo.context import Demo
from dev.demo.garment_pictures import draw_garment_picture
from dev.demo.order_plans import ORDER_PLANS
from dev.demo.timeline import Event
from seamport.base_data.colours import DEFAULT_COLOURS
from seamport.samples.models import SampleStatus
from seamport.samples.photos import add_photo
from seamport.samples.schemas import BomLineInput, SampleCreate
from seamport.samples.service import change_sample_status, create_sample

DEVELOPMENT_DAYS = 12
UNORDERED_SAMPLE_DAY = -3
HEX_BY_COLOUR = {name: hex_colour for name, _, hex_colour in (*DEFAULT_COLOURS, *EXTRA_COLOURS)}


def plan_samples_events(demo: Demo) -> list[Event]:
    return [Event(_get_creation_day(style), partial(_create_sample, demo, style)) for style in STYLES.values()]


def _get_creation_day(style: Style) -> int:
    order_days = (plan.order_day for plan in ORDER_PLANS if plan.style is style)
    return min((day - DEVELOPMENT_DAYS for day in order_days), default=UNORDERED_SAMPLE_DAY)


def _create_sample(demo: Demo, style: Style) -> None:
    request = SampleCreate(
        style_no=style.style_no,
        name=style.name,
        customer_id=demo.party_ids[style.customer],
        sizes=list(style.sizes),
        colours=list(style.colours),
        composition=style.composition,
        hs_code=style.hs_code,
        bom=[
            BomLineInput(
                material_id=demo.material_ids[item.material_code],
                usage_per_piece=item.usage_per_piece,
                wastage_pct=item.wastage_pct,
                colours=list(item.colours),
            )
            for item in style.bom
        ],
    )
    sample = create_sample(demo.session, demo.sales, request)
    demo.sample_ids[style.style_no] = sample.id
    for colour in style.colours:
        picture = draw_garment_picture(style.garment, HEX_BY_COLOUR[colour])
        add_photo(demo.session, demo.sales, sample.id, uuid4(), picture)
    if style.status != SampleStatus.DRAFT:
        change_sample_status(demo.session, demo.sales, sample.id, SampleStatus(style.status))
