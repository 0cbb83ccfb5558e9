"""Jobs, notifications and reset codes"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# Open sockets check their token again when a session row or a grower's access changes, whichever
# route, command or import made the change.
CREATE_ACCESS_TRIGGERS = """
CREATE FUNCTION publish_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'live_events', json_build_object('user_id', to_jsonb(OLD) -> TG_ARGV[0])::text
    );
    RETURN NULL;
END $$;

CREATE TRIGGER publish_access_change AFTER DELETE ON auth_sessions
FOR EACH ROW WHEN (OLD.user_id IS NOT NULL)
EXECUTE FUNCTION publish_access_change('user_id');

CREATE TRIGGER publish_access_change AFTER UPDATE ON users
FOR EACH ROW WHEN (OLD.app_access <> NEW.app_access OR OLD.permissions <> NEW.permissions)
EXECUTE FUNCTION publish_access_change('id');
"""


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("record_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("last_error", sa.Text()),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.BigInteger(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("record_id", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text()),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("amount_fen", sa.BigInteger()),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_index("ix_notifications_user_id_id", "notifications", ["user_id", "id"])
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "kind"],
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_table(
        "reset_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("phone", sa.Text(), nullable=False, unique=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("guess_count", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger()),
        sa.Column("code_hash", sa.LargeBinary()),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
    )
    op.execute(CREATE_ACCESS_TRIGGERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION publish_access_change CASCADE")
    op.drop_table("reset_codes")
    op.drop_table("notifications")
    op.drop_table("jobs")
