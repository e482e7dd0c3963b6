import datetime as dt

from sqlalchemy import Index, UniqueConstraint

from seamport.core.models import VersionedRecord


class WorkLog(VersionedRecord, table=True):
    """The entry of one user, `created_by_id`, for one day."""

    __tablename__ = "work_logs"
    __table_args__ = (UniqueConstraint("created_by_id", "date"), Index(None, "company_id", "date", "id"))

    date: dt.date
    text: str
