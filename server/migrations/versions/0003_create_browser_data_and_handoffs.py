"""Create browser data and handoffs"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # A trusted extension: the owner of the database may create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "bookmark_folders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("parent_path", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookmark_folders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "path", name=op.f("pk_bookmark_folders")),
    )
    op.create_index(
        op.f("ix_bookmark_folders_user_id_parent_path_position"),
        "bookmark_folders",
        ["user_id", "parent_path", "position"],
        unique=False,
    )
    op.create_table(
        "bookmarks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("url_hash", sa.LargeBinary(), nullable=False),
        sa.Column("folder", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookmarks")),
        sa.UniqueConstraint("user_id", "url_hash", name=op.f("uq_bookmarks_user_id_url_hash")),
    )
    op.create_index(
        "ix_bookmarks_search_text",
        "bookmarks",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_bookmarks_user_id_folder_position"),
        "bookmarks",
        ["user_id", "folder", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookmarks_user_id_position"), "bookmarks", ["user_id", "position"], unique=False
    )
    op.create_table(
        "browser_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bookmark_count", sa.Integer(), nullable=False),
        sa.Column("folder_count", sa.Integer(), nullable=False),
        sa.Column("history_count", sa.Integer(), nullable=False),
        sa.Column("history_cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_browser_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_browser_usage")),
    )
    op.create_table(
        "history_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("url_hash", sa.LargeBinary(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("visited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_history_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_items")),
        sa.UniqueConstraint("user_id", "url_hash", name=op.f("uq_history_items_user_id_url_hash")),
    )
    op.create_index(
        "ix_history_items_search_text",
        "history_items",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_history_items_user_id_visited_at_id"),
        "history_items",
        ["user_id", "visited_at", "id"],
        unique=False,
    )
    op.create_table(
        "browser_tabs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_browser_tabs_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_browser_tabs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_browser_tabs")),
    )
    op.create_index(op.f("ix_browser_tabs_device_id"), "browser_tabs", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_browser_tabs_user_id_device_id_order"),
        "browser_tabs",
        ["user_id", "device_id", "order"],
        unique=False,
    )
    op.create_table(
        "handoffs",
        sa.Column("from_device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_handoffs_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["from_device_id"],
            ["devices.id"],
            name=op.f("fk_handoffs_from_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_handoffs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("from_device_id", name=op.f("pk_handoffs")),
    )
    op.create_index(op.f("ix_handoffs_device_id"), "handoffs", ["device_id"], unique=False)
    op.create_index(op.f("ix_handoffs_user_id"), "handoffs", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("handoffs")
    op.drop_table("browser_tabs")
    op.drop_table("history_items")
    op.drop_table("browser_usage")
    op.drop_table("bookmarks")
    op.drop_table("bookmark_folders")
