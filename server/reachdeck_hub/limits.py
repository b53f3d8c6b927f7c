"""Limits of accounts and connections. docs/self-hosting.md lists them with the features' own."""

KIB = 1024
MIB = 1024 * KIB

MAX_BODY_BYTES = 16 * MIB
MAX_ANONYMOUS_BODY_BYTES = 16 * KIB
MAX_MESSAGE_BYTES = 4 * MIB

MAX_DEVICES_PER_ACCOUNT = 100
MAX_UNBOUND_SESSIONS_PER_ACCOUNT = 50
MAX_SOCKETS_PER_ACCOUNT = 200
MAX_STREAMS_PER_SOCKET = 64
MAX_PENDING_REQUESTS_PER_SOCKET = 256
MAX_PENDING_BYTES_PER_SOCKET = 32 * MIB

# A screen sends 60 frames a second, and a terminal or a download a few thousand chunks.
STREAM_EVENTS_PER_SECOND = 20_000
# Every other event may use the database.
REQUEST_EVENTS_PER_SECOND = 500
EVENT_BURST_SECONDS = 4

# What the hub holds for a receiver that reads slowly. Senders' windows are far smaller.
MAX_QUEUED_BYTES_PER_STREAM = 8 * MIB
MAX_QUEUED_BYTES_PER_SOCKET = 32 * MIB
MAX_QUEUED_PACKETS_PER_SOCKET = 20_000
