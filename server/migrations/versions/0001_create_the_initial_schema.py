"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("base_currency", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("approval_threshold", sa.Numeric(), nullable=False),
        sa.Column("over_receipt_pct", sa.Numeric(), nullable=False),
        sa.Column("english_name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("bank_details", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False)
    op.create_table(
        "document_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.String(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_document_counters_company_id")),
        sa.PrimaryKeyConstraint("company_id", "prefix", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "used_exchange_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_used_exchange_rates_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_used_exchange_rates")),
    )
    op.create_index(
        op.f("ix_used_exchange_rates_company_id_currency_used_at"),
        "used_exchange_rates",
        ["company_id", "currency", "used_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("sign_in_code_hash", sa.String(), nullable=True),
        sa.Column("sign_in_code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_company_id_name"), "users", ["company_id", "name"], unique=False)
    op.create_table(
        "approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entity_type", sa.String(length=40), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("document_no", sa.String(), nullable=False),
        sa.Column("party_name", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("comment", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["approver_id"], ["users.id"], name=op.f("fk_approvals_approver_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_approvals_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_approvals_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approvals")),
    )
    op.create_index(
        op.f("ix_approvals_company_id_status_created_at"),
        "approvals",
        ["company_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_approvals_entity_id"), "approvals", ["entity_id"], unique=False)
    op.create_table(
        "colours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("chinese_name", sa.String(), nullable=False),
        sa.Column("hex", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_colours_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_colours_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_colours")),
    )
    op.create_index("uq_colours_name", "colours", ["company_id", sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "customs_contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("contract_no", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("filing_date", sa.Date(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=False),
        sa.Column("written_off_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_customs_contracts_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_customs_contracts_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customs_contracts")),
    )
    op.create_index(
        op.f("ix_customs_contracts_company_id_status_expiry"),
        "customs_contracts",
        ["company_id", "status", "expiry"],
        unique=False,
    )
    op.create_index(
        "uq_customs_contracts_contract_no",
        "customs_contracts",
        ["company_id", sa.literal_column("lower(contract_no)")],
        unique=True,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_invites_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_invites_created_by_id")),
        sa.ForeignKeyConstraint(["used_by_id"], ["users.id"], name=op.f("fk_invites_used_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_messages_created_by_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_created_by_id_recipient_id_created_at"),
        "messages",
        ["created_by_id", "recipient_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_recipient_id_created_by_id_created_at"),
        "messages",
        ["recipient_id", "created_by_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "milestone_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_milestone_templates_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_milestone_templates_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestone_templates")),
        sa.UniqueConstraint("company_id", name=op.f("uq_milestone_templates_company_id")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ref_type", sa.String(length=40), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.String(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_notifications_sender_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")),
    )
    op.create_index(op.f("ix_notifications_user_id_at_id"), "notifications", ["user_id", "at", "id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_read_kind"), "notifications", ["user_id", "read", "kind"], unique=False
    )
    op.create_table(
        "parties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("payment_terms_days", sa.Integer(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_parties_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_parties_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parties")),
    )
    op.create_index(op.f("ix_parties_company_id_type_name"), "parties", ["company_id", "type", "name"], unique=False)
    op.create_table(
        "payroll_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_no", sa.String(), nullable=False),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("worker_count", sa.Integer(), nullable=False),
        sa.Column("total_pieces", sa.Integer(), nullable=False),
        sa.Column("total_amount", sa.Numeric(), nullable=False),
        sa.Column("approved_date", sa.Date(), nullable=True),
        sa.Column("paid_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payroll_runs_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_payroll_runs_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payroll_runs")),
    )
    op.create_index(op.f("ix_payroll_runs_company_id_period"), "payroll_runs", ["company_id", "period"], unique=False)
    op.create_table(
        "push_devices",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_devices")),
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "sizes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sizes_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_sizes_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sizes")),
    )
    op.create_index("uq_sizes_name", "sizes", ["company_id", sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "work_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_work_logs_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_work_logs_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_logs")),
        sa.UniqueConstraint("created_by_id", "date", name=op.f("uq_work_logs_created_by_id_date")),
    )
    op.create_index(op.f("ix_work_logs_company_id_date_id"), "work_logs", ["company_id", "date", "id"], unique=False)
    op.create_table(
        "workshops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("is_outside_factory", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_workshops_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_workshops_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workshops")),
    )
    op.create_index(op.f("ix_workshops_company_id_name"), "workshops", ["company_id", "name"], unique=False)
    op.create_table(
        "materials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("safety_stock", sa.Numeric(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_price", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_materials_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_materials_created_by_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["parties.id"], name=op.f("fk_materials_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_materials")),
    )
    op.create_index("uq_materials_code", "materials", ["company_id", sa.literal_column("lower(code)")], unique=True)
    op.create_table(
        "purchase_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("po_no", sa.String(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=False),
        sa.Column("expected_date", sa.Date(), nullable=True),
        sa.Column("ordered_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("total_amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("is_closed_short", sa.Boolean(), nullable=False),
        sa.Column("end_reason", sa.String(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchase_orders_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_purchase_orders_created_by_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["parties.id"], name=op.f("fk_purchase_orders_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_orders")),
        sa.UniqueConstraint("company_id", "po_no", name=op.f("uq_purchase_orders_company_id_po_no")),
    )
    op.create_index(op.f("ix_purchase_orders_batch_id"), "purchase_orders", ["batch_id"], unique=False)
    op.create_index(
        op.f("ix_purchase_orders_company_id_created_at_po_no"),
        "purchase_orders",
        ["company_id", "created_at", "po_no"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_orders_company_id_status"), "purchase_orders", ["company_id", "status"], unique=False
    )
    op.create_index(op.f("ix_purchase_orders_supplier_id"), "purchase_orders", ["supplier_id"], unique=False)
    op.create_table(
        "sales_targets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("customer_id IS NULL OR owner_id IS NULL", name=op.f("ck_sales_targets_single_scope")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sales_targets_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_sales_targets_created_by_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["parties.id"], name=op.f("fk_sales_targets_customer_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_sales_targets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_targets")),
    )
    op.create_index(
        "uq_sales_targets_scope",
        "sales_targets",
        ["company_id", "period", sa.literal_column("coalesce(customer_id, owner_id, company_id)")],
        unique=True,
    )
    op.create_table(
        "samples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("style_no", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("sizes", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("colours", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("composition", sa.String(), nullable=False),
        sa.Column("hs_code", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_samples_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_samples_created_by_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["parties.id"], name=op.f("fk_samples_customer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_samples")),
    )
    op.create_index(op.f("ix_samples_company_id_created_at"), "samples", ["company_id", "created_at"], unique=False)
    op.create_index("uq_samples_style_no", "samples", ["company_id", sa.literal_column("lower(style_no)")], unique=True)
    op.create_table(
        "workers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("piece_rate", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_workers_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_workers_created_by_id")),
        sa.ForeignKeyConstraint(["workshop_id"], ["workshops.id"], name=op.f("fk_workers_workshop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workers")),
    )
    op.create_index(op.f("ix_workers_company_id_name"), "workers", ["company_id", "name"], unique=False)
    op.create_table(
        "customs_allowances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=True),
        sa.Column("style_no", sa.String(), nullable=True),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "(material_id IS NULL) <> (style_no IS NULL)", name=op.f("ck_customs_allowances_material_or_style")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_customs_allowances_company_id")),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["customs_contracts.id"], name=op.f("fk_customs_allowances_contract_id")
        ),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_customs_allowances_material_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customs_allowances")),
        sa.UniqueConstraint("contract_id", "material_id", name=op.f("uq_customs_allowances_contract_id_material_id")),
    )
    op.create_table(
        "customs_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=True),
        sa.Column("style_no", sa.String(), nullable=True),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("declaration_no", sa.String(), nullable=False),
        sa.CheckConstraint(
            "(material_id IS NULL) <> (style_no IS NULL)", name=op.f("ck_customs_entries_material_or_style")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_customs_entries_company_id")),
        sa.ForeignKeyConstraint(["contract_id"], ["customs_contracts.id"], name=op.f("fk_customs_entries_contract_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_customs_entries_created_by_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_customs_entries_material_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_customs_entries_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customs_entries")),
    )
    op.create_index(op.f("ix_customs_entries_contract_id"), "customs_entries", ["contract_id"], unique=False)
    op.create_table(
        "purchase_order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("received_qty", sa.Numeric(), nullable=False),
        sa.Column("received_amount", sa.Numeric(), nullable=False),
        sa.Column("received_base_amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchase_order_lines_company_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_purchase_order_lines_material_id")),
        sa.ForeignKeyConstraint(
            ["purchase_order_id"], ["purchase_orders.id"], name=op.f("fk_purchase_order_lines_purchase_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_order_lines")),
        sa.UniqueConstraint(
            "purchase_order_id", "material_id", name=op.f("uq_purchase_order_lines_purchase_order_id_material_id")
        ),
    )
    op.create_index(op.f("ix_purchase_order_lines_material_id"), "purchase_order_lines", ["material_id"], unique=False)
    op.create_table(
        "purchase_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchase_receipts_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_purchase_receipts_created_by_id")),
        sa.ForeignKeyConstraint(
            ["purchase_order_id"], ["purchase_orders.id"], name=op.f("fk_purchase_receipts_purchase_order_id")
        ),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_purchase_receipts_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_receipts")),
    )
    op.create_index(
        op.f("ix_purchase_receipts_purchase_order_id"), "purchase_receipts", ["purchase_order_id"], unique=False
    )
    op.create_table(
        "sales_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("order_no", sa.String(), nullable=False),
        sa.Column("stage", sa.String(length=40), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("sample_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("repeat_of_id", sa.Uuid(), nullable=True),
        sa.Column("skip_sample_approvals", sa.Boolean(), nullable=False),
        sa.Column("customer_po_no", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=False),
        sa.Column("order_date", sa.Date(), nullable=False),
        sa.Column("ship_date", sa.Date(), nullable=False),
        sa.Column("balance_ship_date", sa.Date(), nullable=True),
        sa.Column("trade_terms", sa.String(), nullable=False),
        sa.Column("port_of_loading", sa.String(), nullable=False),
        sa.Column("port_of_discharge", sa.String(), nullable=False),
        sa.Column("tolerance_pct", sa.Numeric(), nullable=False),
        sa.Column("payment_method", sa.String(length=40), nullable=False),
        sa.Column("deposit_pct", sa.Numeric(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("colours", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("sizes", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("total_qty", sa.Integer(), nullable=False),
        sa.Column("total_amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("confirmed_date", sa.Date(), nullable=True),
        sa.Column("production_date", sa.Date(), nullable=True),
        sa.Column("shipped_date", sa.Date(), nullable=True),
        sa.Column("ended_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sales_orders_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_sales_orders_created_by_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["parties.id"], name=op.f("fk_sales_orders_customer_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_sales_orders_owner_id")),
        sa.ForeignKeyConstraint(["repeat_of_id"], ["sales_orders.id"], name=op.f("fk_sales_orders_repeat_of_id")),
        sa.ForeignKeyConstraint(["sample_id"], ["samples.id"], name=op.f("fk_sales_orders_sample_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_orders")),
        sa.UniqueConstraint("company_id", "order_no", name=op.f("uq_sales_orders_company_id_order_no")),
    )
    op.create_index(
        op.f("ix_sales_orders_company_id_ship_date_order_no"),
        "sales_orders",
        ["company_id", "ship_date", "order_no"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_orders_company_id_stage_ship_date"),
        "sales_orders",
        ["company_id", "stage", "ship_date"],
        unique=False,
    )
    op.create_index(op.f("ix_sales_orders_customer_id"), "sales_orders", ["customer_id"], unique=False)
    op.create_index(op.f("ix_sales_orders_sample_id"), "sales_orders", ["sample_id"], unique=False)
    op.create_table(
        "sample_bom_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("usage_per_piece", sa.Numeric(), nullable=False),
        sa.Column("wastage_pct", sa.Numeric(), nullable=False),
        sa.Column("colours", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("sizes", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("sample_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sample_bom_lines_company_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_sample_bom_lines_material_id")),
        sa.ForeignKeyConstraint(["sample_id"], ["samples.id"], name=op.f("fk_sample_bom_lines_sample_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sample_bom_lines")),
    )
    op.create_index(op.f("ix_sample_bom_lines_sample_id"), "sample_bom_lines", ["sample_id"], unique=False)
    op.create_table(
        "sample_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sample_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_sample_photos_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_sample_photos_created_by_id")),
        sa.ForeignKeyConstraint(["sample_id"], ["samples.id"], name=op.f("fk_sample_photos_sample_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sample_photos")),
    )
    op.create_index(op.f("ix_sample_photos_sample_id"), "sample_photos", ["sample_id"], unique=False)
    op.create_table(
        "stock_balances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("on_hand", sa.Numeric(), nullable=False),
        sa.Column("stock_value", sa.Numeric(), nullable=False),
        sa.Column("avg_cost", sa.Numeric(), nullable=False),
        sa.Column("low_stock_alerted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("on_hand >= 0", name=op.f("ck_stock_balances_on_hand")),
        sa.CheckConstraint("stock_value >= 0", name=op.f("ck_stock_balances_stock_value")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_stock_balances_company_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_stock_balances_material_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_balances")),
        sa.UniqueConstraint("material_id", name=op.f("uq_stock_balances_material_id")),
    )
    op.create_table(
        "activity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ref_type", sa.String(length=40), nullable=True),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_activity_entries_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_activity_entries_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_activity_entries_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entries")),
    )
    op.create_index(
        op.f("ix_activity_entries_order_id_sequence"), "activity_entries", ["order_id", "sequence"], unique=False
    )
    op.create_table(
        "amendments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("old_ship_date", sa.Date(), nullable=False),
        sa.Column("new_ship_date", sa.Date(), nullable=False),
        sa.Column("old_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_colours", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("new_sizes", sa.ARRAY(sa.String()), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_amendments_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_amendments_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_amendments_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amendments")),
        sa.UniqueConstraint("order_id", "number", name=op.f("uq_amendments_order_id_number")),
    )
    op.create_table(
        "cost_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_cost_items_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_cost_items_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_cost_items_order_id")),
        sa.ForeignKeyConstraint(["supplier_id"], ["parties.id"], name=op.f("fk_cost_items_supplier_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_cost_items_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cost_items")),
    )
    op.create_index(op.f("ix_cost_items_company_id_date_id"), "cost_items", ["company_id", "date", "id"], unique=False)
    op.create_index(op.f("ix_cost_items_order_id"), "cost_items", ["order_id"], unique=False)
    op.create_table(
        "letters_of_credit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("lc_no", sa.String(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("tolerance_pct", sa.Numeric(), nullable=False),
        sa.Column("issuing_bank", sa.String(), nullable=False),
        sa.Column("received_date", sa.Date(), nullable=False),
        sa.Column("latest_ship_date", sa.Date(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=False),
        sa.Column("presentation_days", sa.Integer(), nullable=False),
        sa.Column("presented_date", sa.Date(), nullable=True),
        sa.Column("paid_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_letters_of_credit_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_letters_of_credit_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_letters_of_credit_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_letters_of_credit")),
    )
    op.create_index(
        op.f("ix_letters_of_credit_company_id_status_expiry"),
        "letters_of_credit",
        ["company_id", "status", "expiry"],
        unique=False,
    )
    op.create_index(op.f("ix_letters_of_credit_order_id"), "letters_of_credit", ["order_id"], unique=False)
    op.create_index(
        "uq_letters_of_credit_lc_no",
        "letters_of_credit",
        ["company_id", sa.literal_column("lower(lc_no)")],
        unique=True,
    )
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("code", sa.String(length=40), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("is_critical", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("baseline_date", sa.Date(), nullable=False),
        sa.Column("planned_date", sa.Date(), nullable=False),
        sa.Column("has_manual_date", sa.Boolean(), nullable=False),
        sa.Column("reschedule_reason", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("has_manual_status", sa.Boolean(), nullable=False),
        sa.Column("completed_date", sa.Date(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_milestones_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_milestones_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_milestones_order_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_milestones_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestones")),
    )
    op.create_index(
        "ix_milestones_open",
        "milestones",
        ["company_id", "planned_date"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_milestones_order_id_position"), "milestones", ["order_id", "position"], unique=False)
    op.create_index(
        "uq_milestones_code",
        "milestones",
        ["order_id", "code"],
        unique=True,
        postgresql_where=sa.text("code <> 'custom'"),
    )
    op.create_table(
        "order_bom_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("usage_per_piece", sa.Numeric(), nullable=False),
        sa.Column("wastage_pct", sa.Numeric(), nullable=False),
        sa.Column("colours", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("sizes", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("piece_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_order_bom_lines_company_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_order_bom_lines_material_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_order_bom_lines_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_bom_lines")),
    )
    op.create_index(op.f("ix_order_bom_lines_order_id"), "order_bom_lines", ["order_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("size", sa.String(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_order_lines_company_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
        sa.UniqueConstraint("order_id", "colour", "size", name=op.f("uq_order_lines_order_id_colour_size")),
    )
    op.create_table(
        "production_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("process", sa.String(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("piece_rate", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_production_records_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_production_records_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_production_records_order_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_production_records_voided_by_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_production_records_worker_id")),
        sa.ForeignKeyConstraint(["workshop_id"], ["workshops.id"], name=op.f("fk_production_records_workshop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_production_records")),
    )
    op.create_index(
        op.f("ix_production_records_company_id_date_created_at_id"),
        "production_records",
        ["company_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_production_records_order_id_process"),
        "production_records",
        ["order_id", "process"],
        unique=False,
        postgresql_include=["company_id", "qty", "piece_rate", "date", "voided_at"],
    )
    op.create_table(
        "purchase_order_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchase_order_links_company_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_purchase_order_links_order_id")),
        sa.ForeignKeyConstraint(
            ["purchase_order_id"], ["purchase_orders.id"], name=op.f("fk_purchase_order_links_purchase_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_order_links")),
        sa.UniqueConstraint(
            "purchase_order_id", "order_id", name=op.f("uq_purchase_order_links_purchase_order_id_order_id")
        ),
    )
    op.create_index(op.f("ix_purchase_order_links_order_id"), "purchase_order_links", ["order_id"], unique=False)
    op.create_table(
        "purchase_receipt_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_purchase_receipt_lines_company_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_purchase_receipt_lines_material_id")),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["purchase_receipts.id"], name=op.f("fk_purchase_receipt_lines_receipt_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_receipt_lines")),
    )
    op.create_index(
        op.f("ix_purchase_receipt_lines_receipt_id"), "purchase_receipt_lines", ["receipt_id"], unique=False
    )
    op.create_table(
        "shipments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("shipment_no", sa.String(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("balance_ship_date", sa.Date(), nullable=True),
        sa.Column("vessel", sa.String(), nullable=False),
        sa.Column("bill_of_lading_no", sa.String(), nullable=False),
        sa.Column("total_qty", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("awaits_replacement", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_shipments_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_shipments_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_shipments_order_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_shipments_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipments")),
        sa.UniqueConstraint("company_id", "shipment_no", name=op.f("uq_shipments_company_id_shipment_no")),
    )
    op.create_index(op.f("ix_shipments_company_id_date"), "shipments", ["company_id", "date"], unique=False)
    op.create_index(op.f("ix_shipments_order_id"), "shipments", ["order_id"], unique=False)
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("material_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("unit_cost", sa.Numeric(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("on_hand_after", sa.Numeric(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_of_id", sa.Uuid(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_stock_movements_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_stock_movements_created_by_id")),
        sa.ForeignKeyConstraint(["material_id"], ["materials.id"], name=op.f("fk_stock_movements_material_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_stock_movements_order_id")),
        sa.ForeignKeyConstraint(["receipt_id"], ["purchase_receipts.id"], name=op.f("fk_stock_movements_receipt_id")),
        sa.ForeignKeyConstraint(
            ["reversal_of_id"], ["stock_movements.id"], name=op.f("fk_stock_movements_reversal_of_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint("reversal_of_id", name=op.f("uq_stock_movements_reversal_of_id")),
    )
    op.create_index(op.f("ix_stock_movements_batch_id"), "stock_movements", ["batch_id"], unique=False)
    op.create_index(op.f("ix_stock_movements_company_id_date"), "stock_movements", ["company_id", "date"], unique=False)
    op.create_index(
        op.f("ix_stock_movements_company_id_sequence"), "stock_movements", ["company_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_material_id_date"), "stock_movements", ["material_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_material_id_sequence"), "stock_movements", ["material_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_order_id_material_id"),
        "stock_movements",
        ["order_id", "material_id"],
        unique=False,
        postgresql_include=["qty", "value"],
    )
    op.create_index(op.f("ix_stock_movements_receipt_id"), "stock_movements", ["receipt_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tasks_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_tasks_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_tasks_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_done_due_date"), "tasks", ["assignee_id", "done", "due_date"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_company_id_done_due_date"), "tasks", ["company_id", "done", "due_date"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_created_by_id_done_due_date"), "tasks", ["created_by_id", "done", "due_date"], unique=False
    )
    op.create_index(op.f("ix_tasks_order_id"), "tasks", ["order_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("entry_no", sa.String(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=True),
        sa.Column("shipment_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("cost_item_id", sa.Uuid(), nullable=True),
        sa.Column("payroll_run_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("base_amount", sa.Numeric(), nullable=False),
        sa.Column("bank_charge", sa.Numeric(), nullable=False),
        sa.Column("settled_amount", sa.Numeric(), nullable=False),
        sa.Column("exchange_gain", sa.Numeric(), nullable=False),
        sa.Column("written_off_amount", sa.Numeric(), nullable=False),
        sa.Column("written_off_date", sa.Date(), nullable=True),
        sa.Column("write_off_reason", sa.String(), nullable=True),
        sa.Column("open_amount", sa.Numeric(), nullable=False),
        sa.Column("open_base_amount", sa.Numeric(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_ledger_entries_amount")),
        sa.CheckConstraint("open_amount >= 0", name=op.f("ck_ledger_entries_open_amount")),
        sa.CheckConstraint(
            "settled_amount BETWEEN 0 AND amount + bank_charge - written_off_amount",
            name=op.f("ck_ledger_entries_settled_amount"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ledger_entries_company_id")),
        sa.ForeignKeyConstraint(["cost_item_id"], ["cost_items.id"], name=op.f("fk_ledger_entries_cost_item_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_ledger_entries_created_by_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_ledger_entries_order_id")),
        sa.ForeignKeyConstraint(["party_id"], ["parties.id"], name=op.f("fk_ledger_entries_party_id")),
        sa.ForeignKeyConstraint(["payroll_run_id"], ["payroll_runs.id"], name=op.f("fk_ledger_entries_payroll_run_id")),
        sa.ForeignKeyConstraint(
            ["purchase_order_id"], ["purchase_orders.id"], name=op.f("fk_ledger_entries_purchase_order_id")
        ),
        sa.ForeignKeyConstraint(["receipt_id"], ["purchase_receipts.id"], name=op.f("fk_ledger_entries_receipt_id")),
        sa.ForeignKeyConstraint(["shipment_id"], ["shipments.id"], name=op.f("fk_ledger_entries_shipment_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_ledger_entries_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("company_id", "entry_no", name=op.f("uq_ledger_entries_company_id_entry_no")),
        sa.UniqueConstraint("cost_item_id", name=op.f("uq_ledger_entries_cost_item_id")),
        sa.UniqueConstraint("receipt_id", name=op.f("uq_ledger_entries_receipt_id")),
        sa.UniqueConstraint("shipment_id", name=op.f("uq_ledger_entries_shipment_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_company_id_date_sequence"),
        "ledger_entries",
        ["company_id", "date", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_ledger_entries_open",
        "ledger_entries",
        ["company_id", "kind", "due_date"],
        unique=False,
        postgresql_where=sa.text("open_amount > 0"),
    )
    op.create_index(op.f("ix_ledger_entries_order_id"), "ledger_entries", ["order_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_party_id"), "ledger_entries", ["party_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_payroll_run_id"), "ledger_entries", ["payroll_run_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_purchase_order_id"), "ledger_entries", ["purchase_order_id"], unique=False)
    op.create_index(
        "ix_ledger_entries_written_off",
        "ledger_entries",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("written_off_amount > 0"),
    )
    op.create_table(
        "payroll_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("production_record_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("pieces", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payroll_items_company_id")),
        sa.ForeignKeyConstraint(
            ["production_record_id"], ["production_records.id"], name=op.f("fk_payroll_items_production_record_id")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["payroll_runs.id"], name=op.f("fk_payroll_items_run_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_payroll_items_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payroll_items")),
        sa.UniqueConstraint("production_record_id", name=op.f("uq_payroll_items_production_record_id")),
    )
    op.create_index(op.f("ix_payroll_items_run_id_worker_id"), "payroll_items", ["run_id", "worker_id"], unique=False)
    op.create_table(
        "shipment_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("size", sa.String(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("excess_qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_shipment_lines_company_id")),
        sa.ForeignKeyConstraint(["shipment_id"], ["shipments.id"], name=op.f("fk_shipment_lines_shipment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipment_lines")),
    )
    op.create_index(op.f("ix_shipment_lines_shipment_id"), "shipment_lines", ["shipment_id"], unique=False)
    op.create_table(
        "trade_docs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("doc_no", sa.String(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_qty", sa.Integer(), nullable=False),
        sa.Column("has_mismatch", sa.Boolean(), nullable=False),
        sa.Column("shipment_id", sa.Uuid(), nullable=True),
        sa.Column("total_amount", sa.Numeric(), nullable=False),
        sa.Column("consignee", sa.String(), nullable=False),
        sa.Column("lc_no", sa.String(), nullable=False),
        sa.Column("trade_terms", sa.String(), nullable=False),
        sa.Column("port_of_loading", sa.String(), nullable=False),
        sa.Column("port_of_discharge", sa.String(), nullable=False),
        sa.Column("vessel", sa.String(), nullable=False),
        sa.Column("shipping_marks", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("composition", sa.String(), nullable=False),
        sa.Column("hs_code", sa.String(), nullable=False),
        sa.Column("origin", sa.String(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("cartons", sa.Integer(), nullable=False),
        sa.Column("net_kg", sa.Numeric(), nullable=False),
        sa.Column("gross_kg", sa.Numeric(), nullable=False),
        sa.Column("cbm", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "(type = 'packing_list') = (invoice_id IS NOT NULL)", name=op.f("ck_trade_docs_packing_list_has_invoice")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_trade_docs_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_trade_docs_created_by_id")),
        sa.ForeignKeyConstraint(["invoice_id"], ["trade_docs.id"], name=op.f("fk_trade_docs_invoice_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_trade_docs_order_id")),
        sa.ForeignKeyConstraint(["shipment_id"], ["shipments.id"], name=op.f("fk_trade_docs_shipment_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_trade_docs_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trade_docs")),
        sa.UniqueConstraint("company_id", "doc_no", name=op.f("uq_trade_docs_company_id_doc_no")),
    )
    op.create_index(
        op.f("ix_trade_docs_company_id_created_at"), "trade_docs", ["company_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_trade_docs_invoice_id"), "trade_docs", ["invoice_id"], unique=False)
    op.create_index(op.f("ix_trade_docs_order_id"), "trade_docs", ["order_id"], unique=False)
    op.create_table(
        "allocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("exchange_gain", sa.Numeric(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_allocations_amount")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_allocations_company_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_allocations_created_by_id")),
        sa.ForeignKeyConstraint(["entry_id"], ["ledger_entries.id"], name=op.f("fk_allocations_entry_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["ledger_entries.id"], name=op.f("fk_allocations_payment_id")),
        sa.ForeignKeyConstraint(["voided_by_id"], ["users.id"], name=op.f("fk_allocations_voided_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allocations")),
    )
    op.create_index(op.f("ix_allocations_entry_id"), "allocations", ["entry_id"], unique=False)
    op.create_index(op.f("ix_allocations_payment_id"), "allocations", ["payment_id"], unique=False)
    op.create_table(
        "deposits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_order_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.CheckConstraint("(order_id IS NULL) <> (purchase_order_id IS NULL)", name=op.f("ck_deposits_document")),
        sa.CheckConstraint("amount > 0", name=op.f("ck_deposits_amount")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_deposits_company_id")),
        sa.ForeignKeyConstraint(["order_id"], ["sales_orders.id"], name=op.f("fk_deposits_order_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["ledger_entries.id"], name=op.f("fk_deposits_payment_id")),
        sa.ForeignKeyConstraint(
            ["purchase_order_id"], ["purchase_orders.id"], name=op.f("fk_deposits_purchase_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposits")),
    )
    op.create_index(op.f("ix_deposits_order_id"), "deposits", ["order_id"], unique=False)
    op.create_index(op.f("ix_deposits_payment_id"), "deposits", ["payment_id"], unique=False)
    op.create_index(op.f("ix_deposits_purchase_order_id"), "deposits", ["purchase_order_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_deposits_purchase_order_id"), table_name="deposits")
    op.drop_index(op.f("ix_deposits_payment_id"), table_name="deposits")
    op.drop_index(op.f("ix_deposits_order_id"), table_name="deposits")
    op.drop_table("deposits")
    op.drop_index(op.f("ix_allocations_payment_id"), table_name="allocations")
    op.drop_index(op.f("ix_allocations_entry_id"), table_name="allocations")
    op.drop_table("allocations")
    op.drop_index(op.f("ix_trade_docs_order_id"), table_name="trade_docs")
    op.drop_index(op.f("ix_trade_docs_invoice_id"), table_name="trade_docs")
    op.drop_index(op.f("ix_trade_docs_company_id_created_at"), table_name="trade_docs")
    op.drop_table("trade_docs")
    op.drop_index(op.f("ix_shipment_lines_shipment_id"), table_name="shipment_lines")
    op.drop_table("shipment_lines")
    op.drop_index(op.f("ix_payroll_items_run_id_worker_id"), table_name="payroll_items")
    op.drop_table("payroll_items")
    op.drop_index(
        "ix_ledger_entries_written_off", table_name="ledger_entries", postgresql_where=sa.text("written_off_amount > 0")
    )
    op.drop_index(op.f("ix_ledger_entries_purchase_order_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_payroll_run_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_party_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_order_id"), table_name="ledger_entries")
    op.drop_index("ix_ledger_entries_open", table_name="ledger_entries", postgresql_where=sa.text("open_amount > 0"))
    op.drop_index(op.f("ix_ledger_entries_company_id_date_sequence"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_tasks_order_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_created_by_id_done_due_date"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_company_id_done_due_date"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id_done_due_date"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_stock_movements_receipt_id"), table_name="stock_movements")
    op.drop_index(
        op.f("ix_stock_movements_order_id_material_id"),
        table_name="stock_movements",
        postgresql_include=["qty", "value"],
    )
    op.drop_index(op.f("ix_stock_movements_material_id_sequence"), table_name="stock_movements")
    op.drop_index(op.f("ix_stock_movements_material_id_date"), table_name="stock_movements")
    op.drop_index(op.f("ix_stock_movements_company_id_sequence"), table_name="stock_movements")
    op.drop_index(op.f("ix_stock_movements_company_id_date"), table_name="stock_movements")
    op.drop_index(op.f("ix_stock_movements_batch_id"), table_name="stock_movements")
    op.drop_table("stock_movements")
    op.drop_index(op.f("ix_shipments_order_id"), table_name="shipments")
    op.drop_index(op.f("ix_shipments_company_id_date"), table_name="shipments")
    op.drop_table("shipments")
    op.drop_index(op.f("ix_purchase_receipt_lines_receipt_id"), table_name="purchase_receipt_lines")
    op.drop_table("purchase_receipt_lines")
    op.drop_index(op.f("ix_purchase_order_links_order_id"), table_name="purchase_order_links")
    op.drop_table("purchase_order_links")
    op.drop_index(
        op.f("ix_production_records_order_id_process"),
        table_name="production_records",
        postgresql_include=["company_id", "qty", "piece_rate", "date", "voided_at"],
    )
    op.drop_index(op.f("ix_production_records_company_id_date_created_at_id"), table_name="production_records")
    op.drop_table("production_records")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_order_bom_lines_order_id"), table_name="order_bom_lines")
    op.drop_table("order_bom_lines")
    op.drop_index("uq_milestones_code", table_name="milestones", postgresql_where=sa.text("code <> 'custom'"))
    op.drop_index(op.f("ix_milestones_order_id_position"), table_name="milestones")
    op.drop_index("ix_milestones_open", table_name="milestones", postgresql_where=sa.text("status = 'open'"))
    op.drop_table("milestones")
    op.drop_index("uq_letters_of_credit_lc_no", table_name="letters_of_credit")
    op.drop_index(op.f("ix_letters_of_credit_order_id"), table_name="letters_of_credit")
    op.drop_index(op.f("ix_letters_of_credit_company_id_status_expiry"), table_name="letters_of_credit")
    op.drop_table("letters_of_credit")
    op.drop_index(op.f("ix_cost_items_order_id"), table_name="cost_items")
    op.drop_index(op.f("ix_cost_items_company_id_date_id"), table_name="cost_items")
    op.drop_table("cost_items")
    op.drop_table("amendments")
    op.drop_index(op.f("ix_activity_entries_order_id_sequence"), table_name="activity_entries")
    op.drop_table("activity_entries")
    op.drop_table("stock_balances")
    op.drop_index(op.f("ix_sample_photos_sample_id"), table_name="sample_photos")
    op.drop_table("sample_photos")
    op.drop_index(op.f("ix_sample_bom_lines_sample_id"), table_name="sample_bom_lines")
    op.drop_table("sample_bom_lines")
    op.drop_index(op.f("ix_sales_orders_sample_id"), table_name="sales_orders")
    op.drop_index(op.f("ix_sales_orders_customer_id"), table_name="sales_orders")
    op.drop_index(op.f("ix_sales_orders_company_id_stage_ship_date"), table_name="sales_orders")
    op.drop_index(op.f("ix_sales_orders_company_id_ship_date_order_no"), table_name="sales_orders")
    op.drop_table("sales_orders")
    op.drop_index(op.f("ix_purchase_receipts_purchase_order_id"), table_name="purchase_receipts")
    op.drop_table("purchase_receipts")
    op.drop_index(op.f("ix_purchase_order_lines_material_id"), table_name="purchase_order_lines")
    op.drop_table("purchase_order_lines")
    op.drop_index(op.f("ix_customs_entries_contract_id"), table_name="customs_entries")
    op.drop_table("customs_entries")
    op.drop_table("customs_allowances")
    op.drop_index(op.f("ix_workers_company_id_name"), table_name="workers")
    op.drop_table("workers")
    op.drop_index("uq_samples_style_no", table_name="samples")
    op.drop_index(op.f("ix_samples_company_id_created_at"), table_name="samples")
    op.drop_table("samples")
    op.drop_index("uq_sales_targets_scope", table_name="sales_targets")
    op.drop_table("sales_targets")
    op.drop_index(op.f("ix_purchase_orders_supplier_id"), table_name="purchase_orders")
    op.drop_index(op.f("ix_purchase_orders_company_id_status"), table_name="purchase_orders")
    op.drop_index(op.f("ix_purchase_orders_company_id_created_at_po_no"), table_name="purchase_orders")
    op.drop_index(op.f("ix_purchase_orders_batch_id"), table_name="purchase_orders")
    op.drop_table("purchase_orders")
    op.drop_index("uq_materials_code", table_name="materials")
    op.drop_table("materials")
    op.drop_index(op.f("ix_workshops_company_id_name"), table_name="workshops")
    op.drop_table("workshops")
    op.drop_index(op.f("ix_work_logs_company_id_date_id"), table_name="work_logs")
    op.drop_table("work_logs")
    op.drop_index("uq_sizes_name", table_name="sizes")
    op.drop_table("sizes")
    op.drop_index(op.f("ix_push_devices_user_id"), table_name="push_devices")
    op.drop_table("push_devices")
    op.drop_index(op.f("ix_payroll_runs_company_id_period"), table_name="payroll_runs")
    op.drop_table("payroll_runs")
    op.drop_index(op.f("ix_parties_company_id_type_name"), table_name="parties")
    op.drop_table("parties")
    op.drop_index(op.f("ix_notifications_user_id_read_kind"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_user_id_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("milestone_templates")
    op.drop_index(op.f("ix_messages_recipient_id_created_by_id_created_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_created_by_id_recipient_id_created_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("invites")
    op.drop_index("uq_customs_contracts_contract_no", table_name="customs_contracts")
    op.drop_index(op.f("ix_customs_contracts_company_id_status_expiry"), table_name="customs_contracts")
    op.drop_table("customs_contracts")
    op.drop_index("uq_colours_name", table_name="colours")
    op.drop_table("colours")
    op.drop_index(op.f("ix_approvals_entity_id"), table_name="approvals")
    op.drop_index(op.f("ix_approvals_company_id_status_created_at"), table_name="approvals")
    op.drop_table("approvals")
    op.drop_index(op.f("ix_users_company_id_name"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_used_exchange_rates_company_id_currency_used_at"), table_name="used_exchange_rates")
    op.drop_table("used_exchange_rates")
    op.drop_table("document_counters")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("companies")
