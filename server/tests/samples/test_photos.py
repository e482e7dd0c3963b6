from functools import partial
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.samples.factories import build_image_file, create_photo, create_sample, upload_photo
from tests.support.api import generate_id, get_error, run_concurrently

ROTATED_90_DEGREES = 6


@pytest.fixture
def sample(company):
    return create_sample(company)


def download_image(company, photo_id, size="full"):
    response = company.admin.request("GET", f"/sample-photos/{photo_id}", params={"size": size})
    return Image.open(BytesIO(response.content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_first_photo_is_the_cover_in_the_list(company, sample):
    first_id = create_photo(company, sample)
    create_photo(company, sample)

    assert company.admin.list_items("/samples")[0]["coverPhotoId"] == first_id


def test_setting_the_cover_moves_the_photo_to_the_front(company, sample):
    first_id, second_id = create_photo(company, sample), create_photo(company, sample)

    updated = company.admin.post(f"/sample-photos/{second_id}/cover")

    assert (updated["coverPhotoId"], updated["photos"]) == (second_id, [second_id, first_id])


def test_removing_the_cover_promotes_the_next_photo(company, sample):
    first_id, second_id = create_photo(company, sample), create_photo(company, sample)

    updated = company.admin.request("DELETE", f"/sample-photos/{first_id}").json()

    assert (updated["coverPhotoId"], updated["photos"]) == (second_id, [second_id])


def test_removing_the_only_photo_clears_the_cover(company, sample):
    photo_id = create_photo(company, sample)

    assert company.admin.request("DELETE", f"/sample-photos/{photo_id}").json()["coverPhotoId"] is None


def test_replayed_upload_stores_one_photo(company, sample):
    photo_id = generate_id()
    upload_photo(company.admin, sample, photo_id=photo_id)

    assert upload_photo(company.admin, sample, photo_id=photo_id).json()["photos"] == [photo_id]


@pytest.mark.parametrize(("size", "expected_dimensions"), [("full", (1600, 800)), ("thumbnail", (320, 160))])
def test_large_photo_is_scaled_down(company, sample, size, expected_dimensions):
    photo_id = create_photo(company, sample, build_image_file((3200, 1600)))

    assert download_image(company, photo_id, size).size == expected_dimensions


def test_exif_orientation_is_applied(company, sample):
    file = build_image_file((40, 30), exif=build_exif(ExifTags.Base.Orientation, ROTATED_90_DEGREES))

    assert download_image(company, create_photo(company, sample, file)).size == (30, 40)


def test_exif_data_is_removed(company, sample):
    file = build_image_file(exif=build_exif(ExifTags.Base.Model, "Phone"))

    assert dict(download_image(company, create_photo(company, sample, file)).getexif()) == {}


def test_transparent_pixels_become_white(company, sample):
    file = build_image_file(image_format="PNG", mode="RGBA", colour=(0, 0, 0, 0))

    assert download_image(company, create_photo(company, sample, file)).getpixel((0, 0)) == (255, 255, 255)


def test_photo_is_cacheable_only_by_its_reader(company, sample):
    response = company.admin.request("GET", f"/sample-photos/{create_photo(company, sample)}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", build_image_file((400, 400))[1][:700], build_image_file(image_format="TIFF")[1]],
    ids=["empty", "text", "truncated", "tiff"],
)
def test_unreadable_file_returns_422(company, sample, content):
    assert get_error(upload_photo(company.admin, sample, ("photo", content))) == (422, "invalid_image")


def test_image_above_50_megapixels_returns_422(company, sample):
    file = build_image_file((8000, 7000), "PNG", mode="1", colour=0)

    assert get_error(upload_photo(company.admin, sample, file)) == (422, "image_too_large")


def test_upload_above_15_megabytes_returns_413(company, sample):
    file = ("photo", bytes(15 * 1024 * 1024 + 1))

    assert get_error(upload_photo(company.admin, sample, file)) == (413, "body_too_large")


def test_concurrent_uploads_stop_at_12_photos(company, sample):
    for _ in range(11):
        create_photo(company, sample)

    responses = run_concurrently([partial(upload_photo, company.admin, sample)] * 2)

    assert sorted(get_error(response) for response in responses) == [(201, None), (422, "too_many_photos")]
