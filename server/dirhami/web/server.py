import gc

import uvicorn
from fastapi import FastAPI

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Python's default of 700 starts dozens of collections while one page of /changes is built.
GC_ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Call it after start-up. The objects that exist by then are never scanned again."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # At the info level, uvicorn logs client addresses and query strings.
        log_level="warning",
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=10,
    )
    return uvicorn.Server(config)
