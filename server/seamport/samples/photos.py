"""A sample's photos. Every write locks the sample, which keeps the count and the cover consistent."""

from typing import IO
from uuid import UUID

from sqlmodel import Session, col, delete, func, select, update

from seamport.core.actor import Actor
from seamport.core.errors import NotFoundError, RuleError
from seamport.core.records import find_replayed_record, get_record, insert_record
from seamport.samples.images import encode_photo
from seamport.samples.models import Sample, SamplePhoto
from seamport.samples.schemas import PhotoSize

MAX_PHOTOS = 12


def list_photo_ids(session: Session, sample_id: UUID) -> list[UUID]:
    """Return the ids in display order. The first is the cover."""
    statement = select(SamplePhoto.id).where(SamplePhoto.sample_id == sample_id)
    return list(session.exec(statement.order_by(col(SamplePhoto.position))))


def get_photo_content(session: Session, actor: Actor, photo_id: UUID, size: PhotoSize) -> bytes:
    column = SamplePhoto.thumbnail if size is PhotoSize.THUMBNAIL else SamplePhoto.image
    statement = select(column).where(SamplePhoto.id == photo_id, SamplePhoto.company_id == actor.company_id)
    content = session.exec(statement).first()
    if content is None:
        raise NotFoundError("not_found", f"SamplePhoto {photo_id} was not found")
    return content


def add_photo(session: Session, actor: Actor, sample_id: UUID, photo_id: UUID, file: IO[bytes]) -> Sample:
    if photo := find_replayed_record(session, actor, SamplePhoto, photo_id):
        return get_record(session, actor, Sample, photo.sample_id)
    sample = get_record(session, actor, Sample, sample_id, lock=True)
    photo_count, last_position = session.exec(
        select(func.count(), func.max(SamplePhoto.position)).where(SamplePhoto.sample_id == sample.id)
    ).one()
    if photo_count >= MAX_PHOTOS:
        raise RuleError("too_many_photos", f"A sample has at most {MAX_PHOTOS} photos", {"maxCount": MAX_PHOTOS})
    encoded = encode_photo(file)
    insert_record(
        session,
        actor,
        SamplePhoto,
        id=photo_id,
        sample_id=sample.id,
        position=(last_position or 0) + 1,
        image=encoded.image,
        thumbnail=encoded.thumbnail,
    )
    sample.cover_photo_id = sample.cover_photo_id or photo_id
    return sample


def remove_photo(session: Session, actor: Actor, photo_id: UUID) -> Sample:
    sample = _lock_sample_of_photo(session, actor, photo_id)
    session.exec(delete(SamplePhoto).where(col(SamplePhoto.id) == photo_id))
    _update_cover(session, sample)
    return sample


def set_cover_photo(session: Session, actor: Actor, photo_id: UUID) -> Sample:
    sample = _lock_sample_of_photo(session, actor, photo_id)
    first_position = select(func.min(SamplePhoto.position)).where(SamplePhoto.sample_id == sample.id).scalar_subquery()
    session.exec(update(SamplePhoto).where(col(SamplePhoto.id) == photo_id).values(position=first_position - 1))
    _update_cover(session, sample)
    return sample


def _lock_sample_of_photo(session: Session, actor: Actor, photo_id: UUID) -> Sample:
    photo = get_record(session, actor, SamplePhoto, photo_id)
    return get_record(session, actor, Sample, photo.sample_id, lock=True)


def _update_cover(session: Session, sample: Sample) -> None:
    sample.cover_photo_id = next(iter(list_photo_ids(session, sample.id)), None)
