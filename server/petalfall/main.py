"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from petalfall import health
from petalfall.auth import router as auth
from petalfall.auth.service import Authenticator
from petalfall.bundles import router as bundles
from petalfall.bundles.reader_routes import add_reader_routes
from petalfall.config import Settings
from petalfall.dependencies import Services
from petalfall.drafts import router as drafts
from petalfall.error_handlers import register_error_handlers
from petalfall.media import router as media
from petalfall.notifications import router as notifications
from petalfall.spreadsheets import router as spreadsheets
from petalfall.taxonomy import router as taxonomy

API_VERSION = "1.0.0"

# Routes are matched in order, so the busiest come first.
ROUTERS = [
    media.router,
    notifications.router,
    taxonomy.router,
    health.router,
    auth.router,
    bundles.router,
    media.editor_router,
    drafts.router,
    spreadsheets.router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    try:
        services.start()
        yield
    finally:
        services.stop()


def create_api() -> FastAPI:
    """Return the routes without any state, which suffices to describe the API."""
    app = FastAPI(
        title="Petalfall",
        version=API_VERSION,
        lifespan=run_services,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        # The interactive pages load scripts from a CDN. The document is committed instead.
        openapi_url=None,
    )
    register_error_handlers(app)
    add_reader_routes(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.authenticator = Authenticator(settings)
    app.state.services = Services(settings)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Content-Range", "ETag", "Retry-After"],
        )
    return app
