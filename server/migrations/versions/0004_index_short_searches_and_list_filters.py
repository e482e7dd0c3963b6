"""Index searches of one or two characters, each order's next milestone, and list filters that match few rows."""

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
# Name, table, columns and the condition of a partial index.
BTREE_INDEXES = [
    ("ix_milestones_next", "milestones", ["order_id", "planned_date", "position"], "status = 'open'"),
    ("ix_ledger_entries_voided", "ledger_entries", ["company_id"], "voided_at IS NOT NULL"),
    ("ix_production_records_worker_id_date", "production_records", ["worker_id", "date"], None),
    ("ix_production_records_workshop_id_date", "production_records", ["workshop_id", "date"], None),
    ("ix_stock_movements_company_id_type_sequence", "stock_movements", ["company_id", "type", "sequence"], None),
]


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
    for index_name, table_name, column_names, condition in BTREE_INDEXES:
        op.create_index(index_name, table_name, column_names, postgresql_where=condition and sa.text(condition))


def downgrade() -> None:
    for index_name, *_ in BTREE_INDEXES:
        op.drop_index(index_name)
    for table_name in SEARCH_COLUMNS:
        op.drop_index(f"ix_{table_name}_characters")
