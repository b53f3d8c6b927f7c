"""Jobs, their steps and their events. docs/protocol/jobs.md describes how they fit together."""

from datetime import MAXYEAR, MINYEAR, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, StringConstraints, field_validator, model_validator

from reachdeck_hub.jobs import limits
from reachdeck_hub.schemas import WireModel, WithoutNul

Instruction = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=limits.MAX_INSTRUCTION_LENGTH
    ),
    WithoutNul,
]
StepText = Annotated[str, Field(max_length=limits.MAX_STEP_TEXT_LENGTH), WithoutNul]
Seq = Annotated[int, Field(ge=1, le=limits.MAX_STEPS_PER_ACCOUNT + 1)]


class JobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    PAUSED = "paused"
    AWAITING_INPUT = "awaiting_input"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELLED = "cancelled"


class JobStepKind(StrEnum):
    THOUGHT = "thought"
    ACTION = "action"
    OUTPUT = "output"
    SCREENSHOT = "screenshot"
    MESSAGE = "message"


class JobTool(StrEnum):
    LIST_DIRECTORY = "list_directory"
    READ_FILE = "read_file"
    SEARCH_FILES = "search_files"
    WRITE_FILE = "write_file"
    EDIT_FILE = "edit_file"
    RUN_COMMAND = "run_command"
    TAKE_SCREENSHOT = "take_screenshot"
    CLICK = "click"
    TYPE_TEXT = "type_text"
    PRESS_KEYS = "press_keys"
    ASK_USER = "ask_user"


class JobOutcome(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    DENIED = "denied"


class JobPromptKind(StrEnum):
    APPROVAL = "approval"
    QUESTION = "question"


class JobDecision(StrEnum):
    ALLOW = "allow"
    ALLOW_EVERYTHING = "allow_everything"
    DENY = "deny"


class JobAction(StrEnum):
    PAUSE = "pause"
    RESUME = "resume"
    CANCEL = "cancel"
    FOLLOWUP = "followup"
    REPLY = "reply"


class JobFailureCode(StrEnum):
    MODEL_ERROR = "model_error"
    STEP_LIMIT = "step_limit"
    WORK_DIR_MISSING = "work_dir_missing"
    AGENT_UNAVAILABLE = "agent_unavailable"
    CLIENT_RESTARTED = "client_restarted"
    DEVICE_REMOVED = "device_removed"
    HUB_REFUSED = "hub_refused"
    INTERNAL_ERROR = "internal_error"


class JobPrompt(WireModel):
    """What the job waits for. The action step `seq` holds the command, diff or question."""

    kind: JobPromptKind
    seq: Seq


class JobReply(WireModel):
    prompt_seq: Seq
    decision: JobDecision
    reason: Annotated[str, Field(max_length=limits.MAX_INSTRUCTION_LENGTH), WithoutNul] = ""


class JobFollowUp(WireModel):
    """The sender picks `id`, and repeats it when it retries."""

    id: UUID
    text: Instruction


class JobFailure(WireModel):
    code: JobFailureCode
    detail: Annotated[str, Field(max_length=1000), WithoutNul] = ""


class AgentJob(WireModel):
    """A snapshot. Of two snapshots of one job, the one with the higher `revision` is current."""

    id: UUID
    revision: int
    user_id: UUID
    device_id: UUID | None = Field(description="Null once the computer has been removed.")
    device_name: str = Field(description="The computer's name when the job was created.")
    title: str
    instruction: str
    work_dir: str | None
    model_name: str | None
    state: JobState
    prompt: JobPrompt | None
    reply: JobReply | None = Field(description="The user's latest decision.")
    allows_everything: bool
    follow_ups: list[JobFollowUp] = Field(description="Those that the model has not seen yet.")
    failure: JobFailure | None
    created_at: datetime
    finished_at: datetime | None


class AgentJobPage(WireModel):
    items: list[AgentJob]
    next_cursor: str | None


class JobCreation(WireModel):
    request_id: UUID = Field(
        default_factory=uuid4, description="Repeating it returns the job that it first created."
    )
    device_id: UUID
    instruction: Instruction
    work_dir: Annotated[str, Field(min_length=1, max_length=4096), WithoutNul] | None = None


class JobClickTarget(WireModel):
    """A point of the job's latest screenshot, as fractions of its width and height."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class AgentStep(WireModel):
    """Output and screenshot steps belong to the latest action step before them."""

    id: UUID
    job_id: UUID
    seq: Seq
    kind: JobStepKind
    text: StepText
    at: AwareDatetime
    tool: JobTool | None = None
    diff: StepText | None = None
    click_target: JobClickTarget | None = None
    outcome: JobOutcome | None = Field(None, description="Set on an action's last output step.")
    duration_ms: int | None = Field(None, ge=0, lt=2**31)
    follow_up_id: UUID | None = Field(None, description="Set on a message that the user wrote.")
    image_ref: str | None = Field(None, max_length=200, description="The screenshot's hub path.")
    image_aspect_ratio: float | None = Field(None, ge=0.01, le=100)


class AgentStepPage(WireModel):
    items: list[AgentStep]
    next_cursor: str | None


class JobStepEvent(AgentStep):
    """The computer attaches a screenshot's JPEG. The hub passes on `imageRef` in its place."""

    image: Annotated[bytes, Field(max_length=limits.MAX_SCREENSHOT_BYTES)] | None = None

    @field_validator("at")
    @classmethod
    def check_year(cls, at: datetime) -> datetime:
        # In another time zone, year 1 or 9999 can leave the range that Python reads back.
        if not MINYEAR < at.year < MAXYEAR:
            raise ValueError(f"the year must be between {MINYEAR + 1} and {MAXYEAR - 1}")
        return at


class JobReference(WireModel):
    job_id: UUID


class JobClaim(JobReference):
    runner_id: UUID
    model_name: Annotated[str, Field(max_length=200), WithoutNul] | None


class JobPromptReport(JobReference):
    prompt: JobPrompt


class JobFailureReport(JobReference):
    failure: JobFailure


class JobControl(JobReference):
    action: JobAction
    follow_up: JobFollowUp | None = None
    reply: JobReply | None = None

    @model_validator(mode="after")
    def check_argument(self) -> Self:
        if self.action is JobAction.FOLLOWUP and self.follow_up is None:
            raise ValueError("action followup requires followUp")
        if self.action is JobAction.REPLY and self.reply is None:
            raise ValueError("action reply requires reply")
        return self


class JobSync(WireModel):
    """`runnerId` is new each time that the desktop client starts."""

    runner_id: UUID


class JobSyncResult(WireModel):
    active_jobs: list[AgentJob]
    interrupted_job_ids: list[UUID]
