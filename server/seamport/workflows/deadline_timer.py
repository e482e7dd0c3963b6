"""Runs the deadline scan in every worker. An advisory lock lets one worker at a time scan a company."""

import logging

import anyio
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, select

from seamport.core.database import Database
from seamport.core.push import PushGateway, get_queued_pushes, send_pushes
from seamport.identity.models import Company
from seamport.workflows.deadline_alerts import raise_deadline_alerts

logger = logging.getLogger(__name__)

SCAN_INTERVAL_SECONDS = 60


def _list_companies(session: Session) -> list[Company]:
    return list(session.exec(select(Company)))


async def scan_deadlines(database: Database, push_gateway: PushGateway) -> None:
    """Scan each company in its own transaction, so that a failure in one does not affect the others."""
    async with database.open_transaction() as session:
        companies = await run_in_threadpool(_list_companies, session)
    for company in companies:
        try:
            async with database.open_transaction() as session:
                await run_in_threadpool(raise_deadline_alerts, session, company)
        except Exception:
            logger.exception("The deadline scan of company %s failed", company.id)
        else:
            await send_pushes(push_gateway, get_queued_pushes(session))


async def scan_deadlines_periodically(database: Database, push_gateway: PushGateway) -> None:
    while True:
        try:
            await scan_deadlines(database, push_gateway)
        except Exception:
            logger.exception("The deadline scan failed; it runs again in %d seconds", SCAN_INTERVAL_SECONDS)
        await anyio.sleep(SCAN_INTERVAL_SECONDS)
