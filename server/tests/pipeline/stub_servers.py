"""Loopback stand-ins for a feed's server and for a Chat Completions endpoint."""

import json
import threading
from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

PROMPT_TOKEN_COUNT = 100
COMPLETION_TOKEN_COUNT = 10


@dataclass(frozen=True)
class HttpRequest:
    path: str
    headers: Mapping[str, str]
    body: bytes


@dataclass(frozen=True)
class HttpResponse:
    body: bytes | Iterable[bytes] = b""
    status: int = 200
    headers: Mapping[str, str] = field(default_factory=dict)


@contextmanager
def start_server(respond: Callable[[HttpRequest], HttpResponse]) -> Iterator[str]:
    """Serve `respond` on a free loopback port, and yield the base URL."""

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
            headers = {name.lower(): value for name, value in self.headers.items()}
            response = respond(HttpRequest(self.path, headers, body))
            chunks = [response.body] if isinstance(response.body, bytes) else response.body
            # A client that timed out or was killed has closed its connection.
            with suppress(ConnectionError):
                self.send_response(response.status)
                for name, value in response.headers.items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.writelines(chunks)

        def do_POST(self) -> None:
            self.do_GET()

        def log_message(self, format: str, *args: object) -> None:
            pass

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


Payload = dict[str, Any]
ReplyBuilder = Callable[[Payload], Payload | HttpResponse]


@dataclass(frozen=True)
class ModelCall:
    step: str
    payload: Payload
    body: Payload
    headers: Mapping[str, str]


class StubModel:
    """Answers each call with `reply_builders[step](payload)`, and records it in `calls`."""

    def __init__(self, reply_builders: Mapping[str, ReplyBuilder]) -> None:
        self.reply_builders = dict(reply_builders)
        self.calls: list[ModelCall] = []

    @property
    def steps(self) -> list[str]:
        return [call.step for call in self.calls]

    def list_payloads(self, step: str) -> list[Payload]:
        return [call.payload for call in self.calls if call.step == step]

    def override_replies(self, step: str, *overrides: Payload | HttpResponse) -> None:
        """Apply one of `overrides` to each call of `step`; the last applies to all later calls.

        A mapping replaces fields of the usual reply, and an `HttpResponse` replaces all of it.
        """
        build_usual_reply, remaining = self.reply_builders[step], list(overrides)

        def build_reply(payload: Payload) -> Payload | HttpResponse:
            override = remaining.pop(0) if len(remaining) > 1 else remaining[0]
            if isinstance(override, HttpResponse):
                return override
            usual_reply = build_usual_reply(payload)
            assert isinstance(usual_reply, dict)
            return usual_reply | override

        self.reply_builders[step] = build_reply

    def respond(self, request: HttpRequest) -> HttpResponse:
        body = json.loads(request.body)
        step = body["response_format"]["json_schema"]["name"]
        payload = json.loads(body["messages"][-1]["content"])
        self.calls.append(ModelCall(step, payload, body, request.headers))
        reply = self.reply_builders[step](payload)
        return reply if isinstance(reply, HttpResponse) else build_completion(json.dumps(reply))


def build_completion(
    content: str | None, *, finish_reason: str = "stop", refusal: str | None = None
) -> HttpResponse:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    completion = {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
        "usage": {"prompt_tokens": PROMPT_TOKEN_COUNT, "completion_tokens": COMPLETION_TOKEN_COUNT},
    }
    return HttpResponse(
        json.dumps(completion).encode(), headers={"Content-Type": "application/json"}
    )
