"""The connection pool and the one-transaction-per-request session."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import BackgroundTasks, Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from psycopg import Connection
from sqlalchemy import Engine, event, make_url
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel import Session, create_engine

from seamport.core.changes import TrackedSession, commit_with_changes
from seamport.core.push import PushGateway, get_queued_pushes, send_pushes
from seamport.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# Prepare a statement on its second execution. A rollback discards prepared statements, so the default of 5 is slow.
PREPARE_THRESHOLD = 1
# One order's life runs more distinct statements than the default of 100, which would evict each before its next use.
MAX_PREPARED_STATEMENTS = 400
# JIT compilation takes longer than any query here. The default random_page_cost of 4 models a spinning disk, and
# makes the planner scan all closed orders' rows to find those of the open ones.
SET_PLANNER_OPTIONS = "SET jit = off; SET random_page_cost = 1.1"


def _configure_connection(connection: Connection, _: ConnectionPoolEntry) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS
    connection.execute(SET_PLANNER_OPTIONS)
    connection.commit()


def create_database_engine(settings: DatabaseSettings) -> Engine:
    engine = create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # The most recently used connection has the statements prepared.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "prepare_threshold": PREPARE_THRESHOLD},
    )
    event.listen(engine, "connect", _configure_connection)
    return engine


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_database_engine(settings)
        # Requests wait here rather than in a worker thread. Otherwise threads that wait for a connection
        # exhaust the thread pool, and the requests that hold the connections cannot finish.
        self._connection_semaphore = anyio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[Session]:
        """Yield a session that commits and publishes its changes on success, and rolls back on an exception."""
        async with self._connection_semaphore:
            session = TrackedSession(self.engine, expire_on_commit=False)
            try:
                yield session
                await run_in_threadpool(commit_with_changes, session)
            except BaseException:
                with anyio.CancelScope(shield=True):
                    await run_in_threadpool(session.close)
                raise
            # The commit has released the connection, so this does not block.
            session.close()


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


DatabaseDep = Annotated[Database, Depends(get_database)]


async def get_push_gateway(connection: HTTPConnection) -> PushGateway:
    push_gateway: PushGateway = connection.app.state.push_gateway
    return push_gateway


PushGatewayDep = Annotated[PushGateway, Depends(get_push_gateway)]


async def get_session(connection: HTTPConnection, background_tasks: BackgroundTasks) -> AsyncIterator[Session]:
    # Called directly, because FastAPI resolves the sub-dependencies again for each use of SessionDep in a request.
    database, push_gateway = await get_database(connection), await get_push_gateway(connection)
    async with database.open_transaction() as session:
        # Background tasks run after the response, and only if the route and the commit succeeded.
        background_tasks.add_task(send_pushes, push_gateway, get_queued_pushes(session))
        yield session


# scope="function" commits before the response is sent, so a failed commit is never reported as a success.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
