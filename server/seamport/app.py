from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI

from seamport.core.body_limit import BodyLimitMiddleware
from seamport.core.database import Database
from seamport.core.error_handlers import ErrorResponse, register_error_handlers
from seamport.core.mailer import Mailer
from seamport.core.push import PushGateway
from seamport.core.settings import Settings
from seamport.notifications.live_hub import LiveHub
from seamport.routes import ROUTERS
from seamport.tables import load_metadata
from seamport.workflows.deadline_timer import scan_deadlines_periodically


def create_app(
    settings: Settings, push_gateway: PushGateway, mailer: Mailer, *, run_deadline_timer: bool = True
) -> FastAPI:
    load_metadata()
    database = Database(settings)
    live_hub = LiveHub(settings)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(live_hub.listen)
            if run_deadline_timer:
                task_group.start_soon(scan_deadlines_periodically, database, push_gateway)
            yield
            task_group.cancel_scope.cancel()
        database.engine.dispose()

    app = FastAPI(
        title="Seamport API",
        version="1.0.0",
        lifespan=manage_lifespan,
        # The default documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.database = database
    app.state.live_hub = live_hub
    app.state.push_gateway = push_gateway
    app.state.mailer = mailer
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
