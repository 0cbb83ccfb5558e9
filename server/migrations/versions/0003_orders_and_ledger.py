"""Orders, production and the ledger"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("balance_fen", sa.BigInteger(), nullable=False),
        sa.Column("escrow_fen", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "escrow_fen BETWEEN 0 AND balance_fen", name=op.f("ck_accounts_escrow_range")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_accounts_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_accounts")),
    )
    op.create_table(
        "ledger_month_totals",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "deposit",
                "balance",
                "refund",
                "settlement",
                name="entrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("in_fen", sa.BigInteger(), nullable=False),
        sa.Column("out_fen", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ledger_month_totals_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "month", "type", name=op.f("pk_ledger_month_totals")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "number",
            sa.Text(),
            sa.Computed(
                "'SO-' || right(extract(year FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2) || lpad(extract(month FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2, '0') || '-' || lpad(id::text, greatest(4, length(id::text)), '0')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaitingDeposit",
                "inProduction",
                "ready",
                "shipped",
                "settled",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_fen", sa.BigInteger(), nullable=False),
        sa.Column("balance_fen", sa.BigInteger(), nullable=False),
        sa.Column("deposit_paid_fen", sa.BigInteger(), nullable=False),
        sa.Column("balance_paid_fen", sa.BigInteger(), nullable=False),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "balance_paid_fen BETWEEN 0 AND balance_fen", name=op.f("ck_orders_balance_paid")
        ),
        sa.CheckConstraint(
            "deposit_paid_fen BETWEEN 0 AND deposit_fen", name=op.f("ck_orders_deposit_paid")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["purchase_requests.id"], name=op.f("fk_orders_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("request_id", name=op.f("uq_orders_request_id")),
    )
    op.create_index(op.f("ix_orders_status_id"), "orders", ["status", "id"], unique=False)
    op.create_index(op.f("ix_orders_user_id_id"), "orders", ["user_id", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_user_id_status_id"), "orders", ["user_id", "status", "id"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "deposit",
                "balance",
                "refund",
                "settlement",
                name="entrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_fen", sa.BigInteger(), nullable=False),
        sa.Column("escrow_delta_fen", sa.BigInteger(), nullable=False),
        sa.Column("shares", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reverses_entry_id", sa.BigInteger(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "order_id IS NOT NULL OR escrow_delta_fen = 0",
            name=op.f("ck_ledger_entries_escrow_has_order"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["reverses_entry_id"],
            ["ledger_entries.id"],
            name=op.f("fk_ledger_entries_reverses_entry_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("reverses_entry_id", name=op.f("uq_ledger_entries_reverses_entry_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_order_id"), "ledger_entries", ["order_id"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_at_id"),
        "ledger_entries",
        ["user_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_user_id_type_at_id"),
        "ledger_entries",
        ["user_id", "type", "at", "id"],
        unique=False,
    )
    op.create_table(
        "production_orders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "number",
            sa.Text(),
            sa.Computed(
                "'P-' || right(extract(year FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2) || lpad(extract(month FROM (created_at AT TIME ZONE 'Asia/Shanghai'))::text, 2, '0') || '-' || lpad(id::text, greatest(4, length(id::text)), '0')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.BigInteger(), nullable=False),
        sa.Column("spec_id", sa.BigInteger(), nullable=False),
        sa.Column("variety_id", sa.BigInteger(), nullable=False),
        sa.Column("variety_name", sa.Text(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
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
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("due_month", sa.Text(), nullable=False),
        sa.Column("lab_name", sa.Text(), nullable=False),
        sa.Column("nursery_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "growing",
                "transferred",
                "done",
                name="productionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transfers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_production_orders_positive_qty")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_production_orders_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_production_orders_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_production_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_production_orders_number")),
    )
    op.create_index(
        op.f("ix_production_orders_order_id_id"),
        "production_orders",
        ["order_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_orders_status_id"), "production_orders", ["status", "id"], unique=False
    )
    op.create_index(
        op.f("ix_production_orders_user_id_id"),
        "production_orders",
        ["user_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_orders_user_id_status_id"),
        "production_orders",
        ["user_id", "status", "id"],
        unique=False,
    )
    op.execute("""
        CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP
                USING ERRCODE = 'restrict_violation', HINT = 'Append a reversal instead.';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change()
    """)


def downgrade() -> None:
    op.drop_table("ledger_entries")
    op.execute("DROP FUNCTION refuse_ledger_change")
    op.drop_table("ledger_month_totals")
    op.drop_table("accounts")
    op.drop_table("production_orders")
    op.drop_table("orders")
