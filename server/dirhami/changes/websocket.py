"""The WebSocket protocol: the client sends {"token"}, then receives {"changeSeq"} messages."""

import asyncio
from contextlib import suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from dirhami.auth.sessions import authenticate_token
from dirhami.changes.schemas import WebSocketCredentials
from dirhami.changes.service import get_latest_change_seq
from dirhami.context import AppContext
from dirhami.errors import ErrorCode, UnauthenticatedError
from dirhami.logs import describe_error

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

logger = structlog.get_logger()


async def serve_websocket(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    try:
        await send_change_seqs(websocket, context, await receive_token(websocket))
    except WebSocketDisconnect:
        return
    except UnauthenticatedError:
        await close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except TimeoutError:
        # A slow connection is not a revoked session, so the client should try again.
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except Exception as error:
        logger.error("websocket_failed", **describe_error(error))
        await close_socket(websocket, status.WS_1011_INTERNAL_ERROR)


async def close_socket(websocket: WebSocket, code: int) -> None:
    # The client may have dropped the connection already.
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return WebSocketCredentials.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token is missing") from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_change_seqs(websocket: WebSocket, context: AppContext, token: str) -> None:
    user_id = (await authenticate_token(context, token)).user_id
    with context.change_listener.subscribe(user_id) as changed:
        disconnect = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect.add_done_callback(lambda _: changed.set())
        try:
            while not disconnect.done():
                changed.clear()
                # Revoking a session also notifies, so its socket closes at once.
                await authenticate_token(context, token)
                async with context.database.read() as session:
                    change_seq = await get_latest_change_seq(session, user_id)
                await websocket.send_json({"changeSeq": change_seq})
                await changed.wait()
        finally:
            disconnect.cancel()
