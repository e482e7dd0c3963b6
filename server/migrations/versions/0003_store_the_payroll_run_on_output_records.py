"""Store the payroll run on each output record, so that an index can list the records that no run holds."""

import sqlalchemy as sa
from alembic import op
from babel.numbers import get_currency_precision

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("production_records", sa.Column("payroll_run_id", sa.Uuid(), nullable=True))
    op.execute("""
        UPDATE production_records SET payroll_run_id = run_id
        FROM payroll_items WHERE production_record_id = production_records.id
    """)
    op.drop_table("payroll_items")
    op.create_foreign_key(
        op.f("fk_production_records_payroll_run_id"), "production_records", "payroll_runs", ["payroll_run_id"], ["id"]
    )
    op.create_index(
        "ix_production_records_held",
        "production_records",
        ["payroll_run_id", "date", "id"],
        postgresql_where=sa.text("payroll_run_id IS NOT NULL"),
    )
    op.create_index(
        "ix_production_records_unheld",
        "production_records",
        ["company_id", "date"],
        postgresql_where=sa.text("payroll_run_id IS NULL AND worker_id IS NOT NULL AND voided_at IS NULL"),
    )


def downgrade() -> None:
    op.create_table(
        "payroll_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("run_id", sa.Uuid(), sa.ForeignKey("payroll_runs.id"), nullable=False),
        sa.Column(
            "production_record_id", sa.Uuid(), sa.ForeignKey("production_records.id"), nullable=False, unique=True
        ),
        sa.Column("worker_id", sa.Uuid(), sa.ForeignKey("workers.id"), nullable=False),
        sa.Column("pieces", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
    )
    op.create_index("ix_payroll_items_run_id_worker_id", "payroll_items", ["run_id", "worker_id"])
    insert_items = sa.text("""
        INSERT INTO payroll_items (id, company_id, run_id, production_record_id, worker_id, pieces, amount)
        SELECT gen_random_uuid(), company_id, payroll_run_id, id, worker_id, qty, round(qty * piece_rate, :precision)
        FROM production_records WHERE company_id = :company_id AND payroll_run_id IS NOT NULL
    """)
    for company_id, currency in op.get_bind().execute(sa.text("SELECT id, base_currency FROM companies")).all():
        op.execute(insert_items.bindparams(company_id=company_id, precision=get_currency_precision(currency)))
    op.drop_index("ix_production_records_unheld")
    op.drop_index("ix_production_records_held")
    op.drop_column("production_records", "payroll_run_id")
