"""Builds the demo company through the services, in one transaction."""

from sqlmodel import Session, select

from dev.demo.base_data import seed_base_data
from dev.demo.closing import plan_closing_events
from dev.demo.collaboration import plan_collaboration_events
from dev.demo.company import seed_company
from dev.demo.customs import plan_customs_events
from dev.demo.finance import plan_finance_events
from dev.demo.follow_up import plan_follow_up_events
from dev.demo.orders import plan_orders_events
from dev.demo.production import plan_production_events
from dev.demo.purchasing import plan_purchasing_events
from dev.demo.sales_plan import plan_sales_plan_events
from dev.demo.samples import plan_samples_events
from dev.demo.shipments import plan_shipments_events
from dev.demo.stock import plan_stock_events
from dev.demo.timeline import Event, run_events
from dev.demo.trade_docs import plan_trade_docs_events
from seamport.core.database import create_database_engine
from seamport.core.settings import Settings
from seamport.identity.models import Company


def seed_demo_company(settings: Settings) -> None:
    """Seed the database, unless it already has a company."""
    engine = create_database_engine(settings)
    with Session(engine, expire_on_commit=False) as session, session.begin():
        if session.exec(select(Company.id)).first() is None:
            _seed_history(session, settings)
    engine.dispose()


def _seed_history(session: Session, settings: Settings) -> None:
    demo = seed_company(session, settings)
    seed_base_data(demo)
    events: list[Event] = [
        *plan_samples_events(demo),
        *plan_orders_events(demo),
        *plan_sales_plan_events(demo),
        *plan_purchasing_events(demo),
        *plan_stock_events(demo),
        *plan_production_events(demo),
        *plan_customs_events(demo),
        *plan_trade_docs_events(demo),
        *plan_shipments_events(demo),
        *plan_finance_events(demo),
        *plan_follow_up_events(demo),
        *plan_closing_events(demo),
        *plan_collaboration_events(demo),
    ]
    run_events(demo, events)
