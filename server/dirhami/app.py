from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dirhami.api import create_api
from dirhami.context import create_context
from dirhami.services import Services
from dirhami.settings import Settings
from dirhami.web.body_limit import BodyLimitMiddleware
from dirhami.web.cache_control import NoStoreMiddleware
from dirhami.web.error_handlers import add_error_handlers
from dirhami.web.request_log import RequestLogMiddleware


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, services)
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app
