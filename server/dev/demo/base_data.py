from dev.demo import catalogue
from dev.demo.context import Demo
from seamport.base_data.colours import create_colour
from seamport.base_data.materials import create_material
from seamport.base_data.models import PartyType
from seamport.base_data.parties import create_party
from seamport.base_data.schemas import ColourCreate, MaterialCreate, PartyCreate, WorkerCreate, WorkshopCreate
from seamport.base_data.workforce import create_worker, create_workshop


def seed_base_data(demo: Demo) -> None:
    _seed_parties(demo)
    _seed_materials(demo)
    _seed_workforce(demo)
    for name, chinese_name, hex_colour in catalogue.EXTRA_COLOURS:
        create_colour(demo.session, demo.admin, ColourCreate(name=name, chinese_name=chinese_name, hex=hex_colour))


def _seed_parties(demo: Demo) -> None:
    customers = [
        PartyCreate(
            type=PartyType.CUSTOMER,
            name=name,
            country=country,
            currency=currency,
            payment_terms_days=terms_days,
            contact_name=contact_name,
            email=f"{contact_name.split()[0]}@example.com",
            address=address,
        )
        for name, country, currency, terms_days, contact_name, address in catalogue.CUSTOMERS
    ]
    suppliers = [
        PartyCreate(
            type=PartyType.SUPPLIER,
            name=name,
            country="China",
            currency="CNY",
            payment_terms_days=30,
            contact_name=contact_name,
            address=address,
        )
        for name, contact_name, address in catalogue.SUPPLIERS
    ]
    for request in customers + suppliers:
        demo.party_ids[request.name] = create_party(demo.session, demo.admin, request).id


def _seed_materials(demo: Demo) -> None:
    for code, name, kind, unit, safety_stock, supplier_name, purchase_price in catalogue.MATERIALS:
        request = MaterialCreate(
            code=code,
            name=name,
            kind=kind,
            unit=unit,
            safety_stock=safety_stock,
            supplier_id=demo.party_ids[supplier_name],
            purchase_price=purchase_price,
        )
        demo.material_ids[code] = create_material(demo.session, demo.admin, request).id


def _seed_workforce(demo: Demo) -> None:
    for name in (catalogue.CUTTING_ROOM, catalogue.SEWING_LINE, catalogue.FINISHING_ROOM, catalogue.OUTSIDE_FACTORY):
        workshop = WorkshopCreate(name=name, is_outside_factory=name == catalogue.OUTSIDE_FACTORY)
        demo.workshop_ids[name] = create_workshop(demo.session, demo.admin, workshop).id
    for name, workshop_name, piece_rate in catalogue.WORKERS:
        worker = WorkerCreate(name=name, workshop_id=demo.workshop_ids[workshop_name], piece_rate=piece_rate)
        demo.worker_ids[name] = create_worker(demo.session, demo.admin, worker).id
