"""The only module that imports routers."""

from seamport.activity.router import router as activity_router
from seamport.approvals.router import router as approvals_router
from seamport.base_data.router import router as base_data_router
from seamport.core.router import router as core_router
from seamport.costing.router import router as costing_router
from seamport.customs.router import router as customs_router
from seamport.exports.router import router as exports_router
from seamport.follow_up.router import router as follow_up_router
from seamport.home.router import router as home_router
from seamport.identity.auth_router import router as identity_auth_router
from seamport.identity.router import router as identity_router
from seamport.imports.router import router as imports_router
from seamport.inventory.router import router as inventory_router
from seamport.ledger.router import router as ledger_router
from seamport.letters_of_credit.router import router as letters_of_credit_router
from seamport.notifications.live_router import router as notifications_live_router
from seamport.notifications.router import router as notifications_router
from seamport.payroll.router import router as payroll_router
from seamport.production.router import router as production_router
from seamport.purchasing.printout_router import router as purchasing_printout_router
from seamport.purchasing.router import router as purchasing_router
from seamport.reports.router import router as reports_router
from seamport.sales_orders.amendments_router import router as sales_orders_amendments_router
from seamport.sales_orders.router import router as sales_orders_router
from seamport.sales_plan.router import router as sales_plan_router
from seamport.samples.photo_router import router as samples_photo_router
from seamport.samples.router import router as samples_router
from seamport.shipments.router import router as shipments_router
from seamport.tasks.router import router as tasks_router
from seamport.tracking.router import router as tracking_router
from seamport.tracking.status_report_router import router as tracking_status_report_router
from seamport.trade_docs.mail_router import router as trade_docs_mail_router
from seamport.trade_docs.router import router as trade_docs_router
from seamport.work_logs.router import router as work_logs_router

# A request is matched against each route in turn, so the most used routers come first.
ROUTERS = (
    tracking_router,
    sales_orders_router,
    inventory_router,
    purchasing_router,
    follow_up_router,
    home_router,
    notifications_router,
    activity_router,
    approvals_router,
    base_data_router,
    core_router,
    costing_router,
    customs_router,
    exports_router,
    identity_auth_router,
    identity_router,
    imports_router,
    ledger_router,
    letters_of_credit_router,
    notifications_live_router,
    payroll_router,
    production_router,
    purchasing_printout_router,
    reports_router,
    sales_orders_amendments_router,
    sales_plan_router,
    samples_photo_router,
    samples_router,
    shipments_router,
    tasks_router,
    tracking_status_report_router,
    trade_docs_mail_router,
    trade_docs_router,
    work_logs_router,
)
