from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.api import generate_id, parse_success


def build_bom_line(material, **overrides):
    return {"materialId": material["id"], "usagePerPiece": "1.2", "wastagePct": "5", **overrides}


def build_sample(**overrides):
    return {
        "styleNo": f"P-{uuid4().hex[:8]}",
        "name": "Piqué polo",
        "sizes": ["S", "M", "L", "XL"],
        "colours": ["Navy", "White"],
        "bom": [],
        **overrides,
    }


def create_sample(company, **overrides):
    return company.admin.post("/samples", build_sample(**overrides))


def build_image_file(size=(40, 30), image_format="JPEG", mode="RGB", colour="navy", **save_options):
    output = BytesIO()
    Image.new(mode, size, colour).save(output, image_format, **save_options)
    return "photo", output.getvalue()


def upload_photo(user, sample, file=None, photo_id=None):
    options = {"data": {"id": photo_id or generate_id()}, "files": {"file": file or build_image_file()}}
    return user.request("POST", f"/samples/{sample['id']}/photos", **options)


def create_photo(company, sample, file=None):
    """Upload a photo as the administrator and return its id."""
    return parse_success(upload_photo(company.admin, sample, file))["photos"][-1]
