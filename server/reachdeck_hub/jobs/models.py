from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Dialect, ForeignKey, Index, TypeDecorator, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reachdeck_hub.database import Base, get_current_time
from reachdeck_hub.jobs.schemas import (
    JobClickTarget,
    JobFailure,
    JobFollowUp,
    JobPrompt,
    JobReply,
    JobState,
)


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of `value_type`. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter(value_type | None)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return self._adapter.validate_python(value)


class JobRecord(Base):
    __tablename__ = "agent_jobs"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "request_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    revision: Mapped[int] = mapped_column(default=1)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    request_id: Mapped[UUID]
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL"), index=True
    )
    device_name: Mapped[str]
    title: Mapped[str]
    instruction: Mapped[str]
    work_dir: Mapped[str | None]
    model_name: Mapped[str | None]
    # The desktop client process that claimed the job.
    runner_id: Mapped[UUID | None]
    state: Mapped[str] = mapped_column(default=JobState.QUEUED.value)
    prompt: Mapped[JobPrompt | None] = mapped_column(PydanticJson(JobPrompt))
    reply: Mapped[JobReply | None] = mapped_column(PydanticJson(JobReply))
    allows_everything: Mapped[bool] = mapped_column(default=False)
    follow_ups: Mapped[list[JobFollowUp]] = mapped_column(
        PydanticJson(list[JobFollowUp]), default=list
    )
    last_follow_up_id: Mapped[UUID | None]
    failure: Mapped[JobFailure | None] = mapped_column(PydanticJson(JobFailure))
    step_count: Mapped[int] = mapped_column(default=0)
    stored_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]


class StepRecord(Base):
    __tablename__ = "agent_steps"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("agent_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    seq: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    id: Mapped[UUID]
    kind: Mapped[str]
    text: Mapped[str]
    at: Mapped[datetime]
    tool: Mapped[str | None]
    diff: Mapped[str | None]
    click_target: Mapped[JobClickTarget | None] = mapped_column(PydanticJson(JobClickTarget))
    outcome: Mapped[str | None]
    duration_ms: Mapped[int | None]
    follow_up_id: Mapped[UUID | None]
    image_ref: Mapped[str | None]
    image_aspect_ratio: Mapped[float | None]
    image: Mapped[bytes | None] = mapped_column(deferred=True)
