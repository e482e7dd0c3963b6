"""Bills of materials. Sales orders validate and read their copy with the same functions."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from seamport.base_data.models import Material
from seamport.core.actor import Actor
from seamport.core.errors import RuleError
from seamport.core.models import BomLineRow
from seamport.core.records import get_records
from seamport.samples.models import Sample, SampleBomLine
from seamport.samples.schemas import BomLineInput, BomLineRead


def get_sample_bom(session: Session, sample_id: UUID) -> list[SampleBomLine]:
    statement = select(SampleBomLine).where(SampleBomLine.sample_id == sample_id)
    return list(session.exec(statement.order_by(col(SampleBomLine.position))))


def validate_bom(
    session: Session,
    actor: Actor,
    lines: Sequence[BomLineInput | BomLineRow],
    colours: Collection[str],
    sizes: Collection[str],
) -> None:
    """Raise 404 for an unknown material, and 422 for a limit that `colours` or `sizes` lacks in any letter case."""
    materials = get_records(session, actor, Material, (line.material_id for line in lines))
    known_colours, known_sizes = set(map(str.casefold, colours)), set(map(str.casefold, sizes))
    for index, line in enumerate(lines):
        for field, names, known_names in (("colours", line.colours, known_colours), ("sizes", line.sizes, known_sizes)):
            if unknown_names := [name for name in names if name.casefold() not in known_names]:
                raise RuleError(
                    "bom_limit_unknown",
                    f"bom.{index}.{field} contains {unknown_names[0]!r}, which is not in {field}",
                    {"materialName": materials[line.material_id].name, "value": unknown_names[0]},
                    field=f"bom.{index}.{field}",
                )


def replace_sample_bom(session: Session, sample: Sample, lines: Sequence[BomLineInput]) -> None:
    session.exec(delete(SampleBomLine).where(col(SampleBomLine.sample_id) == sample.id))
    session.add_all(
        SampleBomLine(company_id=sample.company_id, sample_id=sample.id, position=position, **line.model_dump())
        for position, line in enumerate(lines)
    )


def build_bom_line_reads(session: Session, actor: Actor, lines: Sequence[BomLineRow]) -> list[BomLineRead]:
    materials = get_records(session, actor, Material, (line.material_id for line in lines))
    return [BomLineRead.from_row(line, material=materials[line.material_id]) for line in lines]
