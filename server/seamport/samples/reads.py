from sqlmodel import Session, col

from seamport.base_data.models import Party
from seamport.core.actor import Actor, Role
from seamport.core.pagination import Page, paginate
from seamport.core.records import get_record, get_records, select_records
from seamport.core.search import match_search
from seamport.samples.bom import build_bom_line_reads, get_sample_bom
from seamport.samples.models import STATUS_TRANSITIONS, Sample, SampleStatus
from seamport.samples.photos import list_photo_ids
from seamport.samples.schemas import SampleAction, SampleQuery, SampleRead, SampleSummary

ACTIONS_BY_TARGET_STATUS = {
    SampleStatus.SENT: SampleAction.MARK_SENT,
    SampleStatus.APPROVED: SampleAction.APPROVE,
    SampleStatus.REJECTED: SampleAction.REJECT,
    SampleStatus.DRAFT: SampleAction.REOPEN,
}


def list_allowed_actions(actor: Actor, sample: Sample) -> list[SampleAction]:
    if not actor.has_role(Role.SALES):
        return []
    status_actions = [ACTIONS_BY_TARGET_STATUS[status] for status in STATUS_TRANSITIONS[sample.status]]
    return [SampleAction.EDIT, *status_actions, SampleAction.CONVERT_TO_ORDER]


def build_sample_read(session: Session, actor: Actor, sample: Sample) -> SampleRead:
    return SampleRead.from_row(
        sample,
        customer_name=get_record(session, actor, Party, sample.customer_id).name if sample.customer_id else None,
        photos=list_photo_ids(session, sample.id),
        bom=build_bom_line_reads(session, actor, get_sample_bom(session, sample.id)),
        allowed_actions=list_allowed_actions(actor, sample),
    )


def list_samples(session: Session, actor: Actor, query: SampleQuery) -> Page[SampleSummary]:
    statement = (
        select_records(actor, Sample)
        .outerjoin(Party, col(Party.id) == Sample.customer_id)
        .where(match_search(query.search, col(Sample.style_no), col(Sample.name), col(Party.name)))
    )
    if query.status:
        statement = statement.where(Sample.status == query.status)
    if query.customer_id:
        statement = statement.where(Sample.customer_id == query.customer_id)
    samples, next_cursor = paginate(
        session, statement, query, (col(Sample.created_at), col(Sample.id)), descending=True
    )
    customers = get_records(session, actor, Party, (sample.customer_id for sample in samples))
    items = [
        SampleSummary.from_row(sample, customer_name=customers[sample.customer_id].name if sample.customer_id else None)
        for sample in samples
    ]
    return Page(items=items, next_cursor=next_cursor)
