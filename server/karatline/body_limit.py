"""Request body limits. Starlette's own limiter answers in plain text and omits the limit."""

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from karatline.auth.tokens import decode_access_token
from karatline.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
MAX_FILE_BYTES = 20 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Above the 8 images of an upload, so that a few too many get a field error with that limit.
MAX_FORM_PART_COUNT = 16
MAX_UPLOAD_BYTES_BY_PATH = {
    "/media": 8 * MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/search/photo": MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/designs/import": MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["method"] != "GET":
            receive = limit_body(scope, receive)
        await self.app(scope, receive, send)


def limit_body(scope: Scope, receive: Receive) -> Receive:
    """Wrap `receive` to raise once the declared or received size exceeds the path's limit."""
    path = scope["path"].removeprefix(scope.get("root_path", ""))
    max_bytes = MAX_UPLOAD_BYTES_BY_PATH.get(path, MAX_JSON_BYTES)
    headers = Headers(scope=scope)
    declared_bytes = int(headers.get("content-length", 0))
    received_bytes = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            raise PayloadTooLargeError(f"The request exceeds {max_bytes // MEGABYTE} MB")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if received_bytes == 0:
            check_size(declared_bytes)
            if max_bytes > MAX_JSON_BYTES:
                check_token(scope, headers)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit


def check_token(scope: Scope, headers: Headers) -> None:
    """Refuse an anonymous upload unread. FastAPI parses a body before it authenticates."""
    _, token = get_authorization_scheme_param(headers.get("authorization"))
    decode_access_token(scope["app"].state.settings, token)
