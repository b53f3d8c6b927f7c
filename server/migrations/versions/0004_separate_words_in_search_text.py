"""Put a space between a non-ASCII character and an ASCII word in search_text"""

from alembic import op

revision = "0004"
down_revision = "0003"

PATTERN = r"([^\x01-\x7f])([a-z0-9])"


def upgrade() -> None:
    for table_name in ("bookmarks", "history_items"):
        op.execute(
            rf"UPDATE {table_name} SET search_text = regexp_replace(search_text, '{PATTERN}', "
            rf"'\1 \2', 'g') WHERE search_text ~ '{PATTERN}'"
        )


def downgrade() -> None:
    """The schema is unchanged, so the spaces stay."""
