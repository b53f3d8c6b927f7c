"""What the host remembers of a viewer between the streams of one session."""

from dataclasses import dataclass, field
from uuid import UUID

MAX_SESSION_COUNT = 64


@dataclass(slots=True)
class ViewerSession:
    # The session's open stream, if any.
    stream_id: UUID | None = None
    input_sequence: int = 0
    # Whether a stream closed with input unapplied, which the next stream reports.
    was_input_interrupted: bool = False
    # The modes that the computer's user has been told about.
    announced_modes: set[str] = field(default_factory=set)
    closed_at: float | None = None


class ViewerSessions:
    """The most recently opened sessions."""

    def __init__(self) -> None:
        self._sessions: dict[tuple[UUID | None, UUID], ViewerSession] = {}

    def get_or_create(self, device_id: UUID | None, session_id: UUID) -> ViewerSession:
        key = device_id, session_id
        session = self._sessions[key] = self._sessions.pop(key, ViewerSession())
        if len(self._sessions) > MAX_SESSION_COUNT:
            del self._sessions[next(iter(self._sessions))]
        return session
