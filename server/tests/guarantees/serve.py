"""`dirhami serve` with the tests' fixed clock, on the inherited socket that argv[1] names."""

import logging
import socket
import sys
from dataclasses import replace

from dev.server.stand_ins import ManualClock
from dirhami.app import create_app
from dirhami.cli import create_services
from dirhami.logs import configure_logging
from dirhami.settings import Settings
from dirhami.web.server import create_server, tune_garbage_collector
from tests.support.factories import NOW

if __name__ == "__main__":
    settings = Settings()
    services = replace(create_services(settings), clock=ManualClock(NOW))
    listener = socket.socket(fileno=int(sys.argv[1]))
    configure_logging(logging.INFO)
    server = create_server(create_app(settings, services), *listener.getsockname())
    tune_garbage_collector()
    server.run([listener])
