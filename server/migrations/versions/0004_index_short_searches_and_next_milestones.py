"""Index searches of one or two characters, and each order's next milestone."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

SEARCH_COLUMNS = {
    "ledger_entries": ["entry_no", "note"],
    "purchase_orders": ["po_no"],
    "sales_orders": ["order_no", "customer_po_no"],
    "shipments": ["shipment_no", "vessel", "bill_of_lading_no"],
    "stock_movements": ["reason"],
    "trade_docs": ["doc_no"],
}


def upgrade() -> None:
    for table_name, column_names in SEARCH_COLUMNS.items():
        op.create_index(
            f"ix_{table_name}_characters",
            table_name,
            [sa.text(f"string_to_array(lower({name}), NULL)") for name in column_names],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )
        # The planner has no statistics for an indexed expression until the table is analysed.
        op.execute(f"ANALYZE {table_name}")
    op.create_index(
        "ix_milestones_next",
        "milestones",
        ["order_id", "planned_date", "position"],
        postgresql_where=sa.text("status = 'open'"),
    )


def downgrade() -> None:
    op.drop_index("ix_milestones_next")
    for table_name in SEARCH_COLUMNS:
        op.drop_index(f"ix_{table_name}_characters")
