"""Front views of the demo garments, on a 100 x 100 grid.

A path is a list of `x,y` points. A `~` prefix marks the control point of a quadratic curve to the next point.
Only the left half is listed; it is mirrored about x = 50.
"""

from dataclasses import dataclass
from enum import Enum, auto


class Paint(Enum):
    PANEL = auto()
    TRIM = auto()
    LINING = auto()
    SEAM = auto()
    STITCH = auto()
    CORD = auto()
    BUTTONS = auto()


@dataclass(frozen=True)
class Shape:
    paint: Paint
    path: str
    is_mirrored: bool = True


SHORT_SLEEVE = Shape(Paint.PANEL, "31,21.5 ~26,23.5 22.5,28 11.5,43 23.5,50.5 31,41 34,32")
LONG_SLEEVE = Shape(Paint.PANEL, "31.5,23.5 ~24.5,26 22,34 ~16,54 13.5,75 22.5,77 ~26,60 31.5,45 35,34")
LONG_SLEEVE_CUFF = Shape(Paint.TRIM, "14,75 13.5,81 21,82.5 22.2,76.9")
T_SHIRT_BODY = Shape(Paint.PANEL, "50,19 41.5,17.5 30.5,21.8 ~32.5,33 30.5,42 ~31,62 30,82 ~40,83.6 50,83.6")
T_SHIRT_HEM = Shape(Paint.STITCH, "30.2,79.6 ~40,81.2 50,81.2")

GARMENT_SHAPES = {
    "t_shirt": (
        SHORT_SLEEVE,
        Shape(Paint.STITCH, "13,41 25,48.5"),
        T_SHIRT_BODY,
        T_SHIRT_HEM,
        Shape(Paint.TRIM, "50,18.4 ~45,18.4 42,17 39.8,18 ~41,28 50,28"),
        Shape(Paint.LINING, "50,20.4 ~45.5,20.4 42.3,18.9 ~43.6,25.7 50,25.7"),
    ),
    "polo": (
        SHORT_SLEEVE,
        Shape(Paint.TRIM, "13.3,40.5 11.5,43 23.5,50.5 25.4,48.1"),
        T_SHIRT_BODY,
        T_SHIRT_HEM,
        Shape(Paint.SEAM, "32,81.8 32.2,76 30.3,75.4"),
        Shape(Paint.TRIM, "50,24 47.6,24 47.6,41 50,41"),
        Shape(Paint.LINING, "50,15 ~46,15 42.6,14.2 ~43,22 50,25.5"),
        Shape(Paint.TRIM, "42.6,14.2 39,18.4 ~39.6,25 43.6,30.4 50,25.2 ~43.4,21 42.6,14.2"),
        Shape(Paint.BUTTONS, "50,29 50,33.4 50,37.8", is_mirrored=False),
    ),
    "shirt": (
        LONG_SLEEVE,
        LONG_SLEEVE_CUFF,
        Shape(Paint.PANEL, "50,19 41.5,18.5 30.5,24 ~32.5,35 31,45 ~32,62 30.5,79 ~37,80 40,83.5 ~43,86.4 50,86.4"),
        Shape(Paint.SEAM, "31,27 41,22.6"),
        Shape(Paint.STITCH, "48,26 48,86"),
        Shape(Paint.LINING, "50,14.6 ~46,14.6 43,13.8 ~43,21 50,24.5"),
        Shape(Paint.TRIM, "43,13.8 39.8,18.6 ~40,25 43.2,30.6 ~46,26.4 50,24 ~43.6,20.4 43,13.8"),
        Shape(Paint.SEAM, "55.5,36 64,36 64,44.5 59.75,46.4 55.5,44.5 55.5,36", is_mirrored=False),
        Shape(Paint.BUTTONS, "50,28.5 50,38 50,47.5 50,57 50,66.5 50,76", is_mirrored=False),
        Shape(Paint.BUTTONS, "19.6,79.4"),
    ),
    "jacket": (
        LONG_SLEEVE,
        LONG_SLEEVE_CUFF,
        Shape(Paint.PANEL, "50,20 41,19.5 30.5,24 ~32,35 30.5,45 ~29.6,64 30.5,82 ~40,84 50,84"),
        Shape(Paint.TRIM, "50,20 41,19.5 30.5,24 ~31.4,31 31.2,37 50,41"),
        Shape(Paint.STITCH, "30.5,79.2 ~40,81.2 50,81.2"),
        Shape(Paint.LINING, "50,12.6 ~45,12.6 41.4,13.2 ~43,18.6 50,19"),
        Shape(Paint.TRIM, "50,18 ~44,17.4 41.4,13.2 40,20.4 ~43.6,25.4 50,25.6"),
        Shape(Paint.STITCH, "48.4,26 48.4,83.6"),
        Shape(Paint.SEAM, "37.8,56.4 39.8,56.8 37.2,71.4 35.2,71 37.8,56.4"),
        Shape(Paint.CORD, "38.7,57.6 39.6,60.8"),
        Shape(Paint.CORD, "50,18.4 50,83.6", is_mirrored=False),
    ),
    "hoodie": (
        Shape(Paint.PANEL, "33,27 ~24,29.5 21,38 ~14,58 13,75 23,77 ~27,62 31.5,49 35,38"),
        LONG_SLEEVE_CUFF,
        Shape(Paint.TRIM, "50,78 31.4,78 32,85 50,85.6"),
        Shape(Paint.PANEL, "50,24 41,23.5 30,28.2 ~32,39 30.4,49 ~28.8,66 30.4,79 ~40,80 50,80"),
        Shape(Paint.TRIM, "50,57.5 40.4,57.5 ~39.6,65 35,68.4 36.4,75.6 50,75.6"),
        Shape(Paint.TRIM, "50,10.5 ~40,10.5 37.6,19 ~36,24 37.4,27 ~42,32.4 50,34"),
        Shape(Paint.LINING, "50,15 ~43,15 41.6,21 ~42.4,27.4 50,32"),
        Shape(Paint.CORD, "46,31.6 ~44.6,39 45.6,46"),
    ),
    "trousers": (
        Shape(Paint.PANEL, "50,16 35.5,16 ~32.4,27 32.6,39 ~33.4,64 34.4,88 45.6,88 ~47.4,62 50,41"),
        Shape(Paint.TRIM, "50,12.8 ~42,12.8 35.8,12 35.4,16.4 ~42,17.2 50,17.2"),
        Shape(Paint.TRIM, "34.1,84.6 34.3,88.4 45.7,88.4 46,84.6"),
        Shape(Paint.SEAM, "38.8,17 ~37.6,24 33.3,28.4"),
        Shape(Paint.SEAM, "41,12.6 40.9,18 42.1,18.1 42.2,12.7"),
        Shape(Paint.STITCH, "41.4,30 40,83"),
        Shape(Paint.SEAM, "50,17.2 50,41", is_mirrored=False),
        Shape(Paint.STITCH, "53.2,17.4 53.2,30 ~53.2,33.4 50,34", is_mirrored=False),
        Shape(Paint.BUTTONS, "50,15", is_mirrored=False),
    ),
    "dress": (
        Shape(Paint.PANEL, "38,15 ~34,16.4 32.4,19.4 27.4,29.4 35.6,33 39,27"),
        Shape(Paint.PANEL, "50,41 39.6,41 ~31,60 25.5,84 ~36,88.6 50,88.6"),
        Shape(Paint.PANEL, "50,14 44,12.6 37.4,15.2 ~38.6,23 36.8,29.6 39.6,42 50,42"),
        Shape(Paint.LINING, "50,14.2 ~46.6,14.2 44,12.8 ~45.4,20 50,25"),
        Shape(Paint.STITCH, "26.1,81.4 ~36,86 50,86"),
        Shape(Paint.SEAM, "42.6,44 ~38.6,58 36.4,73"),
        Shape(Paint.SEAM, "46,44 ~44.8,54 44.2,64"),
        Shape(Paint.TRIM, "50,40.4 39.2,40 38.9,43.4 50,43.8"),
        Shape(Paint.BUTTONS, "50,28 50,32.4 50,36.8 50,49 50,57 50,65 50,73", is_mirrored=False),
    ),
}
