import uvicorn
from fastapi import FastAPI

MAX_WEBSOCKET_MESSAGE_BYTES = 4096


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
