"""Add search indexes, covering indexes and monthly cash totals."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

SEARCH_COLUMNS = {
    "ledger_entries": ["entry_no", "note"],
    "purchase_orders": ["po_no"],
    "sales_orders": ["order_no", "customer_po_no"],
    "shipments": ["shipment_no", "vessel", "bill_of_lading_no"],
    "stock_movements": ["reason"],
    "trade_docs": ["doc_no"],
}


def upgrade() -> None:
    _create_cash_totals()
    _create_search_indexes()
    _create_covering_indexes()


def _create_cash_totals() -> None:
    op.create_table(
        "cash_totals",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column("in_amount", sa.Numeric(), nullable=False),
        sa.Column("out_amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_cash_totals_company_id")),
        sa.PrimaryKeyConstraint("company_id", "currency", "period", name=op.f("pk_cash_totals")),
    )
    op.execute("""
        INSERT INTO cash_totals (company_id, currency, period, in_amount, out_amount)
        SELECT company_id, currency, to_char(date, 'YYYY-MM'),
            coalesce(sum(amount) FILTER (WHERE kind = 'cash_in' AND voided_at IS NULL), 0),
            coalesce(sum(amount) FILTER (WHERE kind = 'cash_out' AND voided_at IS NULL), 0)
        FROM ledger_entries
        WHERE kind IN ('cash_in', 'cash_out')
        GROUP BY 1, 2, 3
    """)
    op.create_index(
        "ix_ledger_entries_payments",
        "ledger_entries",
        ["company_id", "currency", "date", "sequence"],
        postgresql_where=sa.text("kind IN ('cash_in', 'cash_out')"),
    )


def _create_search_indexes() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for table_name, column_names in SEARCH_COLUMNS.items():
        op.create_index(
            f"ix_{table_name}_{'_'.join(column_names)}",
            table_name,
            column_names,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(column_names, "gin_trgm_ops"),
            postgresql_with={"fastupdate": "off"},
        )


def _create_covering_indexes() -> None:
    op.drop_index("ix_order_bom_lines_order_id")
    op.create_index(
        "ix_order_bom_lines_order_id_material_id",
        "order_bom_lines",
        ["order_id", "material_id"],
        postgresql_include=["piece_count", "usage_per_piece", "wastage_pct", "position"],
    )
    op.create_index(
        "ix_purchase_order_lines_purchase_order_id",
        "purchase_order_lines",
        ["purchase_order_id"],
        postgresql_include=["material_id", "qty", "received_qty"],
    )
    op.drop_index("ix_purchase_order_links_order_id")
    op.create_index(
        "ix_purchase_order_links_order_id_purchase_order_id", "purchase_order_links", ["order_id", "purchase_order_id"]
    )
    op.drop_index("ix_sales_orders_company_id_stage_ship_date")
    op.create_index(
        "ix_sales_orders_company_id_stage_ship_date",
        "sales_orders",
        ["company_id", "stage", "ship_date"],
        postgresql_include=["total_qty"],
    )
    op.create_index(
        "ix_sales_orders_unended",
        "sales_orders",
        ["company_id", "ship_date", "order_no"],
        postgresql_where=sa.text("stage NOT IN ('closed', 'cancelled')"),
    )


def downgrade() -> None:
    op.drop_table("cash_totals")
    op.drop_index("ix_ledger_entries_payments")
    for table_name, column_names in SEARCH_COLUMNS.items():
        op.drop_index(f"ix_{table_name}_{'_'.join(column_names)}")
    op.drop_index("ix_order_bom_lines_order_id_material_id")
    op.create_index("ix_order_bom_lines_order_id", "order_bom_lines", ["order_id"])
    op.drop_index("ix_purchase_order_lines_purchase_order_id")
    op.drop_index("ix_purchase_order_links_order_id_purchase_order_id")
    op.create_index("ix_purchase_order_links_order_id", "purchase_order_links", ["order_id"])
    op.drop_index("ix_sales_orders_company_id_stage_ship_date")
    op.create_index("ix_sales_orders_company_id_stage_ship_date", "sales_orders", ["company_id", "stage", "ship_date"])
    op.drop_index("ix_sales_orders_unended")
