from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.verifier import StubTokenVerifier
from quebao.main import create_app
from quebao.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    """Return the API with the stand-in token verifier, and CORS for the browser preview."""
    app = create_app(settings, StubTokenVerifier())
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    return app
