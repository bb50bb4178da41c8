"""Carts, wishlists, orders and notifications."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0003"
down_revision = "0002"

PURITY = ENUM(name="purity", create_type=False)
MAKING_TYPE = ENUM(name="making_type", create_type=False)
ORDER_STATUS = ENUM(
    *("Placed", "Confirmed", "InProduction", "Dispatched", "Delivered", "Cancelled"),
    name="order_status",
    create_type=False,
)
TIMESTAMP = sa.DateTime(timezone=True)
BUYER_COLUMNS = ("business_name", "contact_name", "email", "phone", "delivery_address", "tax_id")


def build_reference(name: str, table: str, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(f"{table}.id"), nullable=False, **options)


def upgrade() -> None:
    ORDER_STATUS.create(op.get_bind())
    create_edited_tables()
    create_order_tables()
    create_notification_table()


def create_edited_tables() -> None:
    op.create_table(
        "cart_lines",
        build_reference("user_id", "users", primary_key=True),
        build_reference("design_id", "designs", primary_key=True),
        sa.Column("size", sa.String(), primary_key=True),
        sa.Column("qty", sa.Integer()),
        sa.Column("remark", sa.String(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("edited_at", TIMESTAMP, nullable=False),
        sa.Column("edit_id", sa.Uuid()),
        sa.CheckConstraint("qty BETWEEN 1 AND 999", name="qty_in_range"),
        sa.CheckConstraint("length(remark) <= 200", name="remark_within_limit"),
        sa.Index("ix_cart_lines_live", "user_id", "position", postgresql_where="qty IS NOT NULL"),
    )
    op.create_table(
        "wishlist_items",
        build_reference("user_id", "users", primary_key=True),
        build_reference("design_id", "designs", primary_key=True),
        sa.Column("added_at", TIMESTAMP),
        sa.Column("edited_at", TIMESTAMP, nullable=False),
        sa.Column("edit_id", sa.Uuid(), nullable=False),
    )
    op.create_table(
        "processed_edits",
        build_reference("user_id", "users", primary_key=True),
        sa.Column("edit_id", sa.Uuid(), primary_key=True),
        sa.Column("rejection_code", sa.String()),
        sa.Column("processed_at", TIMESTAMP, nullable=False),
        sa.Index("ix_processed_edits_user_age", "user_id", "processed_at"),
    )


def create_order_tables() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("number", sa.Integer(), sa.Identity(), nullable=False, unique=True),
        sa.Column(
            "order_no",
            sa.String(collation="C"),
            sa.Computed("'KL-' || lpad(number::text, greatest(5, length(number::text)), '0')"),
            nullable=False,
            index=True,
        ),
        build_reference("user_id", "users"),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("revision", sa.String(), nullable=False),
        sa.Column("status", ORDER_STATUS, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("total_pieces", sa.Integer(), nullable=False),
        sa.Column("total_gross", sa.Numeric(18, 3), nullable=False),
        sa.Column("total_net", sa.Numeric(18, 3), nullable=False),
        sa.Column("total_amount", sa.Numeric(24, 2), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("design_count", sa.Integer(), nullable=False),
        sa.Column("thumbnail_urls", sa.ARRAY(sa.String()), nullable=False),
        *(sa.Column(name, sa.String(), nullable=False) for name in BUYER_COLUMNS),
        sa.CheckConstraint("length(note) <= 500", name="note_within_limit"),
        sa.CheckConstraint("total_pieces > 0", name="order_has_pieces"),
        sa.UniqueConstraint("idempotency_key", "user_id", name="uq_orders_idempotency_key"),
        sa.Index("ix_orders_user_number", "user_id", "number"),
        sa.Index("ix_orders_status_number", "status", "number"),
    )
    op.create_table(
        "order_lines",
        build_reference("order_id", "orders", primary_key=True),
        sa.Column("position", sa.Integer(), primary_key=True),
        build_reference("design_id", "designs"),
        sa.Column("design_no", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("thumbnail_url", sa.String()),
        sa.Column("purity", PURITY, nullable=False),
        sa.Column("size", sa.String()),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("remark", sa.String(), nullable=False),
        sa.Column("gross_weight", sa.Numeric(9, 3), nullable=False),
        sa.Column("net_weight", sa.Numeric(9, 3), nullable=False),
        sa.Column("rate_used", sa.Numeric(12, 2), nullable=False),
        sa.Column("making_charge", sa.Numeric(12, 2), nullable=False),
        sa.Column("making_type", MAKING_TYPE, nullable=False),
        sa.Column("line_amount", sa.Numeric(24, 2), nullable=False),
        sa.CheckConstraint("qty BETWEEN 1 AND 999", name="qty_in_range"),
        sa.CheckConstraint("length(remark) <= 200", name="remark_within_limit"),
        sa.CheckConstraint("rate_used > 0", name="rate_is_positive"),
    )
    op.create_table(
        "order_status_changes",
        build_reference("order_id", "orders", primary_key=True),
        sa.Column("status", ORDER_STATUS, primary_key=True),
        build_reference("author_id", "users", index=True),
        sa.Column("remark", sa.String(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def create_notification_table() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("user_id", "users"),
        sa.Column("position", sa.Integer()),
        build_reference("author_id", "users"),
        build_reference("order_id", "orders", index=True),
        sa.Column("order_no", sa.String(), nullable=False),
        sa.Column("status", ORDER_STATUS, nullable=False),
        sa.Column("remark", sa.String(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index("ix_notifications_feed", "user_id", "position", unique=True),
        sa.Index("ix_notifications_unread", "user_id", postgresql_where="NOT is_read"),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE notifications, order_status_changes, order_lines, orders,"
        " processed_edits, wishlist_items, cart_lines"
    )
    op.execute("DROP TYPE order_status")
