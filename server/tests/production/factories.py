from tests.base_data.factories import create_worker
from tests.support.api import get_date


def build_output(company, order, qty=100, process="packing", worker=None, **overrides):
    """Without `worker`, a new worker with a piece rate of 2 is created in a new workshop."""
    worker = worker or create_worker(company)
    return {
        "orderId": order["id"],
        "workshopId": worker["workshopId"],
        "workerId": worker["id"],
        "process": process,
        "qty": qty,
        "date": get_date(),
        **overrides,
    }


def record_output(company, order, qty=100, process="packing", worker=None, **overrides):
    return company.admin.post("/production-records", build_output(company, order, qty, process, worker, **overrides))


def void_output(company, record):
    return company.admin.post(f"/production-records/{record['id']}/void", {"reason": "Counted twice"})
