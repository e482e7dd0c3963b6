from uuid import uuid4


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
