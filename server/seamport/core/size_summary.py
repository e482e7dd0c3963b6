from collections import Counter
from collections.abc import Mapping


class SizeSummary:
    """Pieces by `(colour, size)` with their totals, as the `size_summary` template macro reads them."""

    def __init__(self, pieces: Mapping[tuple[str, str], int]) -> None:
        self.by_cell = Counter(pieces)
        self.by_colour: Counter[str] = Counter()
        self.by_size: Counter[str] = Counter()
        for (colour, size), qty in pieces.items():
            self.by_colour[colour] += qty
            self.by_size[size] += qty
