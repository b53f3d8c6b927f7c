"""Create jobs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "agent_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "device_id", sa.Uuid(), sa.ForeignKey("devices.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("instruction", sa.Text(), nullable=False),
        sa.Column("work_dir", sa.Text()),
        sa.Column("model_name", sa.Text()),
        sa.Column("runner_id", sa.Uuid()),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("prompt", JSONB()),
        sa.Column("reply", JSONB()),
        sa.Column("allows_everything", sa.Boolean(), nullable=False),
        sa.Column("follow_ups", JSONB(), nullable=False),
        sa.Column("last_follow_up_id", sa.Uuid()),
        sa.Column("failure", JSONB()),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("stored_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("user_id", "request_id"),
        sa.Index("ix_agent_jobs_user_id_created_at_id", "user_id", "created_at", "id"),
    )
    op.create_table(
        "agent_steps",
        sa.Column(
            "job_id",
            sa.Uuid(),
            sa.ForeignKey("agent_jobs.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("seq", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tool", sa.Text()),
        sa.Column("diff", sa.Text()),
        sa.Column("click_target", JSONB()),
        sa.Column("outcome", sa.Text()),
        sa.Column("duration_ms", sa.Integer()),
        sa.Column("follow_up_id", sa.Uuid()),
        sa.Column("image_ref", sa.Text()),
        sa.Column("image_aspect_ratio", sa.Float()),
        sa.Column("image", sa.LargeBinary()),
    )


def downgrade() -> None:
    op.drop_table("agent_steps")
    op.drop_table("agent_jobs")
