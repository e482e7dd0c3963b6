from uuid import uuid4


def build_party(**overrides):
    defaults = {"type": "customer", "name": "Nordvik", "country": "Sweden", "currency": "CNY", "paymentTermsDays": 30}
    return {**defaults, **overrides}


def create_customer(company, **overrides):
    return company.admin.post("/parties", build_party(**overrides))


def create_supplier(company, **overrides):
    return create_customer(company, **{"type": "supplier", "name": "Keqiao Mill", "country": "China", **overrides})


def build_material(**overrides):
    code = f"F-{uuid4().hex[:8]}"
    return {"code": code, "name": "Cotton jersey", "kind": "fabric", "unit": "m", "safetyStock": "0", **overrides}


def create_material(company, **overrides):
    return company.admin.post("/materials", build_material(**overrides))


def create_size(company, **overrides):
    return company.admin.post("/sizes", {"name": "4XL", **overrides})


def create_colour(company, **overrides):
    return company.admin.post("/colours", {"name": "Teal", **overrides})


def create_workshop(company, **overrides):
    return company.admin.post("/workshops", {"name": "Line 1", **overrides})


def build_worker(company, **overrides):
    workshop_id = overrides.get("workshopId") or create_workshop(company)["id"]
    return {"name": "Zhang Xiuying", "workshopId": workshop_id, "pieceRate": "2", **overrides}


def create_worker(company, **overrides):
    return company.admin.post("/workers", build_worker(company, **overrides))


def archive_record(company, path, record):
    company.admin.patch(f"{path}/{record['id']}", {"version": record["version"], "archived": True})
