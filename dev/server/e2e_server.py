"""The API of the Playwright tests, driven by e2e/support/TestServer.js.

Importing the server takes seconds, so one process serves every test. Lines on stdin alternately
start and stop a new application; events are written to stdout as JSON lines.
"""

import asyncio
import json
import os
import socket
import sys
from dataclasses import asdict

import uvicorn

from karatline.application import create_app
from karatline.mail import Mail
from karatline.settings import Settings, load_settings


def report_event(event: str, **details: str) -> None:
    print(json.dumps({"event": event, **details}))


class ReportingMailer:
    async def send_mail(self, mail: Mail) -> None:
        report_event("mail", **asdict(mail))


async def serve_one_test(listener: socket.socket) -> None:
    app = create_app(load_settings(Settings), ReportingMailer())
    # A waiting notification poll is cancelled instead of delaying the next test.
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=0)
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener.dup()]))
    report_event("started")
    await asyncio.to_thread(sys.stdin.readline)
    server.should_exit = True
    await serving


def main() -> None:
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    os.environ["PUBLIC_URL"] = url
    report_event("bound", url=url)
    while sys.stdin.readline():
        asyncio.run(serve_one_test(listener))
        report_event("stopped")


if __name__ == "__main__":
    main()
