"""Errors whose message is written for the user."""


class ClientError(Exception):
    """A failure that a command reports as one line, without a traceback."""

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class RequestError(ClientError):
    """A refusal with a stable code, received from the hub or sent back by a handler."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


class HubUnreachableError(RequestError):
    """The hub did not answer, so the request may or may not have been carried out."""

    def __init__(self, hub_url: str) -> None:
        super().__init__("hub_unreachable", f"Hub unreachable: {hub_url}")


class SignedOutError(RequestError):
    """The hub no longer accepts this computer's token."""

    def __init__(self) -> None:
        super().__init__(
            "unauthorized", "This computer was signed out. Run `reachdeck login` to sign in again."
        )
