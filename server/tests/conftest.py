"""Each test process has one migrated database and one app; each test has its own users."""

import logging
from dataclasses import replace

import pytest

from dev.server.settings import create_settings
from dev.server.stand_ins import MailSink, ManualClock
from dirhami.app import create_app
from dirhami.logs import configure_logging
from dirhami.media.store import DirectoryMediaStore
from dirhami.services import RandomCodeGenerator, Services
from tests.support.database import create_migrated_database
from tests.support.factories import NOW
from tests.support.owner import create_client, sign_in

configure_logging(logging.WARNING)


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return create_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def services(settings):
    return Services(
        clock=ManualClock(NOW),
        code_generator=RandomCodeGenerator(),
        mail_sender=MailSink(),
        media_store=DirectoryMediaStore(settings.media_directory),
    )


@pytest.fixture(scope="session")
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock(services):
    """Starts at NOW. Assign clock.now to move it."""
    yield services.clock
    services.clock.now = NOW


@pytest.fixture
def client(app):
    """A client without a session."""
    return create_client(app)


@pytest.fixture
async def owner(app):
    """A new user on the Free plan with a VAT-registered business in Dubai."""
    owner = await sign_in(app)
    await owner.save_business()
    return owner


@pytest.fixture
async def other_owner(app):
    owner = await sign_in(app)
    await owner.save_business()
    return owner


@pytest.fixture
async def create_custom_app(settings, services):
    """Returns a function that creates an app with some settings or services replaced."""
    apps = []

    def create(*, settings_overrides=None, **service_overrides):
        custom_settings = settings.model_copy(update=settings_overrides)
        apps.append(create_app(custom_settings, replace(services, **service_overrides)))
        return apps[-1]

    yield create
    for app in apps:
        await app.state.context.database.close()


@pytest.fixture
async def isolated_app(create_custom_app):
    """An app with a database of its own, for tests that affect every user."""
    async with create_migrated_database() as url:
        app = create_custom_app(settings_overrides={"database_url": url})
        async with app.router.lifespan_context(app):
            yield app
