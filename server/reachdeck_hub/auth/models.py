from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from reachdeck_hub.database import Base, get_current_time
from reachdeck_hub.errors import NotRegisteredError


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class Session(Base):
    """What a token names. Deleting the row revokes the token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def require_device_id(self) -> UUID:
        if self.device_id is None:
            raise NotRegisteredError
        return self.device_id


class EmailCode(Base):
    """An account's one valid code. A new request replaces it."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class Attempt(Base):
    """One counted attempt. `subject_hash` is a keyed hash of the rule and the address."""

    __tablename__ = "attempts"
    __table_args__ = (Index(None, "subject_hash", "expires_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    subject_hash: Mapped[str]
    expires_at: Mapped[datetime]
