"""A loopback server with the key, token and revocation endpoints of the providers."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

NONCE = "random-nonce"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeProvider(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeProviderHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        # A (status, body) pair that replaces every response.
        self.failure = None
        self.rotate_key()

    def rotate_key(self):
        self.key_id = uuid4().hex
        self.private_key = generate_rsa_key()

    def sign_token(self, provider, *, key=None, algorithm="RS256", **overrides):
        now = int(time.time())
        claims = {
            "iss": ISSUERS[provider],
            "aud": "quebao-client",
            "sub": "001234",
            "iat": now,
            "exp": now + 600,
            "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        }
        claims = {name: value for name, value in (claims | overrides).items() if value is not None}
        key = None if algorithm == "none" else jwt.Key.load(key or self.private_key, algorithm)
        return jwt.encode(claims, key, algorithm, {"kid": self.key_id})

    def list_forms(self, path):
        return [form for request_path, form in self.requests if request_path == path]


class FakeProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(self.server.private_key.public_key(), as_dict=True)
        keys = [key | {"kid": self.server.key_id, "use": "sig", "alg": "RS256"}]
        self.send_body({}, json.dumps({"keys": keys}))

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        tokens = {"refresh_token": f"refresh-for-{form.get('code')}"}
        self.send_body(form, json.dumps(tokens) if self.path == "/auth/token" else "")

    def send_body(self, form, body):
        self.server.requests.append((self.path, form))
        status, body = self.server.failure or (200, body)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body.encode())
