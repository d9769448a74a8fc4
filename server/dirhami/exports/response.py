import asyncio

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.types import Message, Receive, Scope, Send

from dirhami.context import AppContext
from dirhami.exports.process import WorkerInput, run_worker
from dirhami.exports.request import ExportRequest

# A client that stops reading would hold a process and a database snapshot indefinitely.
SEND_TIMEOUT_SECONDS = 60


class ExportResponse(Response):
    """The worker process lives exactly as long as this response is being sent."""

    def __init__(self, context: AppContext, request: ExportRequest) -> None:
        super().__init__()
        self._context = context
        self._request = request

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await send(message)

        context, request = self._context, self._request
        file_name = f"dirhami-{request.kind}-{request.today}.zip"
        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}"',
            # Stops nginx from buffering the plaintext ZIP in a file of its own.
            "X-Accel-Buffering": "no",
        }
        worker_input = WorkerInput(request, context.settings, context.services.media_store)
        with context.export_limiter.reserve_slot(request.user_id):
            async with run_worker(worker_input) as chunks:
                response = StreamingResponse(chunks, headers=headers, media_type="application/zip")
                await response(scope, receive, send_with_timeout)
