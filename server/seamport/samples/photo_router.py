from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from seamport.core.database import SessionDep
from seamport.identity.dependencies import CurrentActor, SalesActor
from seamport.samples import photos
from seamport.samples.reads import build_sample_read
from seamport.samples.schemas import PhotoSize, SamplePhotoUpload, SampleRead

router = APIRouter(tags=["samples"])

# The content of a photo id never changes.
PHOTO_CACHE_CONTROL = "private, max-age=31536000, immutable"


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/samples/{id}/photos", status_code=201)
def upload_sample_photo(
    session: SessionDep, actor: SalesActor, id: UUID, body: Annotated[SamplePhotoUpload, File()]
) -> SampleRead:
    return build_sample_read(session, actor, photos.add_photo(session, actor, id, body.id, body.file.file))


@router.get("/sample-photos/{id}", response_class=JpegResponse)
def get_sample_photo(
    session: SessionDep, actor: CurrentActor, id: UUID, size: PhotoSize = PhotoSize.FULL
) -> JpegResponse:
    content = photos.get_photo_content(session, actor, id, size)
    return JpegResponse(content, headers={"Cache-Control": PHOTO_CACHE_CONTROL})


@router.delete("/sample-photos/{id}")
def remove_sample_photo(session: SessionDep, actor: SalesActor, id: UUID) -> SampleRead:
    return build_sample_read(session, actor, photos.remove_photo(session, actor, id))


@router.post("/sample-photos/{id}/cover")
def set_sample_cover_photo(session: SessionDep, actor: SalesActor, id: UUID) -> SampleRead:
    return build_sample_read(session, actor, photos.set_cover_photo(session, actor, id))
