from collections.abc import Iterable

from seamport.production.models import FINAL_PROCESS, STANDARD_PROCESSES


def normalize_process(name: str) -> str:
    """Return a standard process's code whatever the case of `name`, and any other name as typed."""
    return name.lower() if name.lower() in STANDARD_PROCESSES else name


def sort_processes(processes: Iterable[str]) -> list[str]:
    """Order `processes` as a garment passes through them, with custom ones by name before the final process."""
    present = set(processes)
    custom = sorted(present.difference(STANDARD_PROCESSES))
    sequence = [*STANDARD_PROCESSES[:-1], *custom, FINAL_PROCESS]
    return [process for process in sequence if process in present]
