from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reachdeck_hub.database import Base, get_current_time


class DeviceRecord(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    kind: Mapped[str]
    platform: Mapped[str]
    capabilities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    unavailable_capabilities: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    online: Mapped[bool] = mapped_column(index=True)
    # The socket of the latest registration. Only that socket changes the device's presence.
    socket_id: Mapped[str | None]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
