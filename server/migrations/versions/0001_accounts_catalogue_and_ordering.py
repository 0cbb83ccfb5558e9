"""Accounts, catalogue and ordering"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# A spec never changes its variety. For an unknown spec, the foreign key refuses the row.
COPY_BINDING_VARIETY = """
CREATE FUNCTION copy_binding_variety() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.variety_id := coalesce((SELECT variety_id FROM specs WHERE id = NEW.spec_id), 0);
    RETURN NEW;
END $$;

CREATE TRIGGER copy_binding_variety BEFORE INSERT OR UPDATE OF spec_id ON bindings
FOR EACH ROW EXECUTE FUNCTION copy_binding_variety();
"""


def upgrade() -> None:
    op.create_table(
        "audit_records",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.BigInteger(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(
        op.f("ix_audit_records_subject_id_id"), "audit_records", ["subject_id", "id"], unique=False
    )
    op.create_table(
        "idempotency_records",
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_failures",
        sa.Column(
            "realm",
            sa.Enum("grower", "staff", name="realm", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("realm", "account", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_last_attempt_at"),
        "sign_in_failures",
        ["last_attempt_at"],
        unique=False,
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accounts")),
        sa.UniqueConstraint("account", name=op.f("uq_staff_accounts_account")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("manager_name", sa.Text(), nullable=False),
        sa.Column("manager_phone", sa.Text(), nullable=False),
        sa.Column("manager_email", sa.Text(), nullable=True),
        sa.Column("permissions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("app_access", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("account", name=op.f("uq_users_account")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(
        op.f("ix_addresses_user_id_is_default_id"),
        "addresses",
        ["user_id", "is_default", "id"],
        unique=False,
    )
    op.create_index(
        "uq_addresses_default",
        "addresses",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("staff_id", sa.BigInteger(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, staff_id) = 1", name=op.f("ck_auth_sessions_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_accounts.id"],
            name=op.f("fk_auth_sessions_staff_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_staff_id"), "auth_sessions", ["staff_id"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "purchase_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "number",
            sa.Text(),
            sa.Computed(
                "'PR-' || right(extract(year FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2) || lpad(extract(month FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2, '0') || '-' || lpad(id::text, greatest(4, length(id::text)), '0')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("address_id", sa.BigInteger(), nullable=False),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("arrival_month", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_fen", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reviewing",
                "accepted",
                "rejected",
                "converted",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=True),
        sa.Column("order_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'converted') = (order_id IS NOT NULL)",
            name=op.f("ck_purchase_requests_converted_order"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchase_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_requests")),
        sa.UniqueConstraint("number", name=op.f("uq_purchase_requests_number")),
    )
    op.create_index(
        op.f("ix_purchase_requests_status_id"), "purchase_requests", ["status", "id"], unique=False
    )
    op.create_index(
        op.f("ix_purchase_requests_user_id_id"),
        "purchase_requests",
        ["user_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_requests_user_id_status_id"),
        "purchase_requests",
        ["user_id", "status", "id"],
        unique=False,
    )
    op.create_table(
        "series",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("cover_image_id", sa.Text(), nullable=True),
        sa.Column("sort", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_image_id"], ["images.id"], name=op.f("fk_series_cover_image_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_series")),
        sa.UniqueConstraint("name", name=op.f("uq_series_name")),
    )
    op.create_index(op.f("ix_series_sort_id"), "series", ["sort", "id"], unique=False)
    op.create_table(
        "varieties",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("series_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("cultivation_notes", sa.Text(), nullable=False),
        sa.Column("patented", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(normalize(name || ' ' || colour, NFKC))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["series_id"], ["series.id"], name=op.f("fk_varieties_series_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_varieties")),
        sa.UniqueConstraint("name", name=op.f("uq_varieties_name")),
    )
    op.create_index(
        op.f("ix_varieties_series_id_id"), "varieties", ["series_id", "id"], unique=False
    )
    op.create_table(
        "specs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("variety_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "size",
            sa.Enum("1.7", "2.5", "3.5", name="size", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum("flask", "seedling", "mature", name="stage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["variety_id"], ["varieties.id"], name=op.f("fk_specs_variety_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_specs")),
        sa.UniqueConstraint(
            "variety_id", "size", "stage", name=op.f("uq_specs_variety_id_size_stage")
        ),
    )
    op.create_table(
        "bindings",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("spec_id", sa.BigInteger(), nullable=False),
        sa.Column("variety_id", sa.BigInteger(), nullable=False),
        sa.Column("price_fen", sa.BigInteger(), nullable=True),
        sa.Column("months", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_qty", sa.BigInteger(), nullable=False),
        sa.Column("qty_multiple", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "min_qty >= 1 AND qty_multiple >= 1", name=op.f("ck_bindings_positive_quantities")
        ),
        sa.CheckConstraint(
            "price_fen BETWEEN 0 AND 10000000", name=op.f("ck_bindings_price_range")
        ),
        sa.ForeignKeyConstraint(["spec_id"], ["specs.id"], name=op.f("fk_bindings_spec_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bindings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "spec_id", name=op.f("pk_bindings")),
    )
    op.create_index(op.f("ix_bindings_spec_id"), "bindings", ["spec_id"], unique=False)
    op.create_index(
        op.f("ix_bindings_user_id_variety_id_spec_id"),
        "bindings",
        ["user_id", "variety_id", "spec_id"],
    )
    op.execute(COPY_BINDING_VARIETY)


def downgrade() -> None:
    op.drop_table("bindings")
    op.execute("DROP FUNCTION copy_binding_variety")
    op.drop_table("specs")
    op.drop_index(op.f("ix_varieties_series_id_id"), table_name="varieties")
    op.drop_table("varieties")
    op.drop_index(op.f("ix_series_sort_id"), table_name="series")
    op.drop_table("series")
    op.drop_index(op.f("ix_purchase_requests_user_id_status_id"), table_name="purchase_requests")
    op.drop_index(op.f("ix_purchase_requests_user_id_id"), table_name="purchase_requests")
    op.drop_index(op.f("ix_purchase_requests_status_id"), table_name="purchase_requests")
    op.drop_table("purchase_requests")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_staff_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_addresses_default", table_name="addresses", postgresql_where=sa.text("is_default")
    )
    op.drop_index(op.f("ix_addresses_user_id_is_default_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_table("users")
    op.drop_table("staff_accounts")
    op.drop_index(op.f("ix_sign_in_failures_last_attempt_at"), table_name="sign_in_failures")
    op.drop_table("sign_in_failures")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("images")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_audit_records_subject_id_id"), table_name="audit_records")
    op.drop_table("audit_records")
