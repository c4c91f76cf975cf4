"""The application factory."""

from fastapi import FastAPI

from petalfall.auth.router import router as auth_router
from petalfall.auth.service import Authenticator
from petalfall.config import Settings
from petalfall.error_handlers import register_error_handlers

ROUTERS = [
    auth_router,
]


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI()
    app.state.authenticator = Authenticator(settings)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
