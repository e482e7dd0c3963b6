from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from seamport.core.body_limit import BodyLimitMiddleware
from seamport.core.database import Database
from seamport.core.error_handlers import ErrorResponse, register_error_handlers
from seamport.core.mailer import Mailer
from seamport.core.settings import Settings
from seamport.routes import api_router
from seamport.tables import load_metadata


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    load_metadata()
    database = Database(settings)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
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
    app.state.mailer = mailer
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.include_router(api_router)
    return app
