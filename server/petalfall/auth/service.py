"""Editor authentication by passphrase or session token."""

import asyncio
import hmac
import time

import jwt
from fastapi.concurrency import run_in_threadpool

from petalfall.auth.passphrases import verify_passphrase
from petalfall.auth.schemas import EditorSession
from petalfall.auth.throttle import FailureThrottle, get_client_key
from petalfall.config import Settings
from petalfall.errors import AuthenticationError

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME_SECONDS = 3600


class Authenticator:
    def __init__(self, settings: Settings) -> None:
        self._passphrase_hash = settings.passphrase_hash.get_secret_value()
        # Deriving the key from the hash makes a passphrase change invalidate every token.
        self._signing_key = hmac.digest(
            settings.token_secret.get_secret_value().encode(),
            self._passphrase_hash.encode(),
            "sha256",
        )
        self._throttle = FailureThrottle()
        # One bcrypt check at a time: a flood takes one core at most, and concurrent guesses
        # cannot pass the throttle before the first failure is recorded.
        self._verification_lock = asyncio.Lock()

    async def check_passphrase(self, passphrase: str | None, client_host: str) -> None:
        if not passphrase:
            raise AuthenticationError("missing_credentials", "Editor credentials are required.")
        client_key = get_client_key(client_host)
        self._throttle.check_client(client_key)
        async with self._verification_lock:
            self._throttle.check_client(client_key)
            if not await run_in_threadpool(verify_passphrase, passphrase, self._passphrase_hash):
                self._throttle.record_failure(client_key)
                raise AuthenticationError("wrong_passphrase", "The passphrase is wrong.")
            self._throttle.clear_failures(client_key)

    def create_session(self) -> EditorSession:
        claims = {"sub": "editor", "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS}
        token = jwt.encode(claims, self._signing_key, TOKEN_ALGORITHM)
        return EditorSession(token=token, expires_in_seconds=TOKEN_LIFETIME_SECONDS)

    def check_token(self, token: str) -> None:
        try:
            jwt.decode(token, self._signing_key, [TOKEN_ALGORITHM], options={"require": ["exp"]})
        except jwt.InvalidTokenError as error:
            message = "The session token is invalid or expired."
            raise AuthenticationError("invalid_token", message) from error
