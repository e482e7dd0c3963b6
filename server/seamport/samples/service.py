from uuid import UUID

from sqlmodel import Session, col

from seamport.base_data.models import PartyType
from seamport.base_data.parties import get_party
from seamport.core.actor import Actor
from seamport.core.records import find_replayed_record, get_record, insert_record, update_record
from seamport.core.transitions import validate_transition
from seamport.core.uniqueness import validate_unique_text
from seamport.samples.bom import get_sample_bom, replace_sample_bom, validate_bom
from seamport.samples.models import STATUS_TRANSITIONS, Sample, SampleStatus
from seamport.samples.schemas import SampleCreate, SampleUpdate


def create_sample(session: Session, actor: Actor, request: SampleCreate) -> Sample:
    if sample := find_replayed_record(session, actor, Sample, request.id):
        return sample
    if request.customer_id:
        get_party(session, actor, request.customer_id, PartyType.CUSTOMER, field="customerId")
    validate_bom(session, actor, request.bom, request.colours, request.sizes)
    validate_unique_text(session, actor, Sample, col(Sample.style_no), request.style_no, field="styleNo")
    sample = insert_record(session, actor, Sample, **request.model_dump(exclude={"bom"}))
    replace_sample_bom(session, sample, request.bom)
    return sample


def update_sample(session: Session, actor: Actor, sample_id: UUID, request: SampleUpdate) -> Sample:
    sample = get_record(session, actor, Sample, sample_id, lock=True)
    if request.customer_id:
        get_party(session, actor, request.customer_id, PartyType.CUSTOMER, field="customerId")
    if request.style_no:
        validate_unique_text(
            session, actor, Sample, col(Sample.style_no), request.style_no, record=sample, field="styleNo"
        )
    update_record(sample, request, exclude=frozenset({"bom"}))
    if request.bom is None:
        # Removing a colour or size can invalidate a stored line.
        validate_bom(session, actor, get_sample_bom(session, sample.id), sample.colours, sample.sizes)
    else:
        validate_bom(session, actor, request.bom, sample.colours, sample.sizes)
        replace_sample_bom(session, sample, request.bom)
    return sample


def change_sample_status(session: Session, actor: Actor, sample_id: UUID, status: SampleStatus) -> Sample:
    sample = get_record(session, actor, Sample, sample_id, lock=True)
    validate_transition(STATUS_TRANSITIONS, sample.status, status)
    sample.status = status
    return sample
