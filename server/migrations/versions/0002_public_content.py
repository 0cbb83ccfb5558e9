"""Articles, contact details, cup codes and applications"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

_TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("cover_image_id", sa.Text(), sa.ForeignKey("images.id")),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("published_at", _TIMESTAMP, nullable=False),
        sa.Index("ix_articles_published_at_id", "published_at", "id"),
    )
    op.create_table(
        "company_contact",
        sa.Column("id", sa.BigInteger(), primary_key=True, autoincrement=False),
        sa.Column("phone_text", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("wechat_qr_image_id", sa.Text(), sa.ForeignKey("images.id")),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.create_table(
        "auth_codes",
        sa.Column("code", sa.Text(collation="C"), primary_key=True),
        sa.Column("variety_id", sa.BigInteger(), sa.ForeignKey("varieties.id"), nullable=False),
        sa.Column("batch_no", sa.Text(collation="C"), nullable=False),
        sa.Column("nursery_name", sa.Text(), nullable=False),
        sa.Column("produced_on", sa.Date(), nullable=False),
        sa.Column("first_queried_at", _TIMESTAMP),
        sa.Column("query_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("revoked_at", _TIMESTAMP),
        sa.Index("ix_auth_codes_batch_no_code", "batch_no", "code"),
        sa.Index("ix_auth_codes_variety_id", "variety_id"),
    )
    op.create_table(
        "code_queries",
        sa.Column("code", sa.Text(collation="C"), primary_key=True),
        sa.Column("idempotency_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("query_count", sa.BigInteger(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", _TIMESTAMP, nullable=False),
    )
    op.create_table(
        "franchise_applications",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("scale", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", _TIMESTAMP, nullable=False),
        sa.Index(
            "ix_franchise_applications_fingerprint",
            "fingerprint",
            unique=True,
            postgresql_where=sa.text("status = 'submitted'"),
        ),
        sa.Index("ix_franchise_applications_status_id", "status", "id"),
    )
    op.create_table(
        "application_receipts",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("token", sa.Text(), nullable=False, unique=True),
        sa.Column(
            "application_id",
            sa.BigInteger(),
            sa.ForeignKey("franchise_applications.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("created_at", _TIMESTAMP, nullable=False),
        sa.Index("ix_application_receipts_application_id", "application_id"),
    )


def downgrade() -> None:
    op.drop_table("application_receipts")
    op.drop_table("franchise_applications")
    op.drop_table("code_queries")
    op.drop_table("auth_codes")
    op.drop_table("company_contact")
    op.drop_table("articles")
