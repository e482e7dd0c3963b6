"""Draws the flat garment pictures that the demo company uses as sample photos."""

from colorsys import hls_to_rgb, rgb_to_hls
from io import BytesIO
from itertools import pairwise
from math import dist

from PIL import Image, ImageColor, ImageDraw

from dev.demo.garment_shapes import GARMENT_SHAPES, Paint, Shape

Point = tuple[float, float]
Rgb = tuple[int, ...]

# ImageDraw does not anti-alias, so the picture is drawn at twice its size and then reduced.
SUPERSAMPLING_FACTOR = 2
CANVAS_PIXELS = 800 * SUPERSAMPLING_FACTOR
UNIT_PIXELS = CANVAS_PIXELS / 100
CURVE_SEGMENT_COUNT = 24
LINE_PIXELS = 5
DASH_PIXELS = 13
BUTTON_RADIUS_PIXELS = 13
TINT_LIGHTNESS = 0.93
BLACK, WHITE, PALE_GREY, IVORY = (0, 0, 0), (255, 255, 255), (226, 231, 238), (244, 240, 230)
FILLED_PAINTS = (Paint.PANEL, Paint.TRIM, Paint.LINING)


def draw_garment_picture(garment: str, hex_colour: str) -> BytesIO:
    """Return a square JPEG of `garment` in `hex_colour`, on a tint of that colour."""
    colour = ImageColor.getrgb(hex_colour)
    background = PALE_GREY if min(colour) > 240 else _calculate_tint(colour)
    image = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), background)
    canvas = ImageDraw.Draw(image)
    palette = _build_palette(colour)
    for shape in GARMENT_SHAPES[garment]:
        for points in _build_point_lists(shape):
            _draw_points(canvas, points, shape.paint, palette)
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=95)
    output.seek(0)
    return output


def _mix_colours(colour: Rgb, other: Rgb, share: float) -> Rgb:
    return tuple(round(first + (second - first) * share) for first, second in zip(colour, other, strict=True))


def _calculate_tint(colour: Rgb) -> Rgb:
    hue, _, saturation = rgb_to_hls(*(channel / 255 for channel in colour))
    return tuple(round(channel * 255) for channel in hls_to_rgb(hue, TINT_LIGHTNESS, saturation))


def _build_palette(colour: Rgb) -> dict[Paint, Rgb]:
    contrast = WHITE if max(colour) < 100 else BLACK
    return {
        Paint.PANEL: colour,
        Paint.TRIM: _mix_colours(colour, contrast, 0.07),
        Paint.LINING: _mix_colours(colour, BLACK, 0.24),
        Paint.SEAM: _mix_colours(colour, contrast, 0.24),
        Paint.STITCH: _mix_colours(colour, contrast, 0.3),
        Paint.CORD: IVORY,
        Paint.BUTTONS: IVORY,
    }


def _parse_path(path: str) -> list[Point]:
    points: list[Point] = []
    control: Point | None = None
    for token in path.split():
        x, y = (float(value) * UNIT_PIXELS for value in token.removeprefix("~").split(","))
        if token.startswith("~"):
            control = (x, y)
        else:
            points += _sample_curve(points[-1], control, (x, y)) if control else [(x, y)]
            control = None
    return points


def _interpolate_point(start: Point, end: Point, share: float) -> Point:
    return start[0] + (end[0] - start[0]) * share, start[1] + (end[1] - start[1]) * share


def _sample_curve(start: Point, control: Point, end: Point) -> list[Point]:
    shares = (index / CURVE_SEGMENT_COUNT for index in range(1, CURVE_SEGMENT_COUNT + 1))
    return [
        _interpolate_point(_interpolate_point(start, control, t), _interpolate_point(control, end, t), t)
        for t in shares
    ]


def _build_point_lists(shape: Shape) -> list[list[Point]]:
    points = _parse_path(shape.path)
    if not shape.is_mirrored:
        return [points]
    mirrored_points = [(CANVAS_PIXELS - x, y) for x, y in points]
    # A half that ends on the centre line joins its mirror image, so that no seam is drawn between them.
    return [points + mirrored_points[::-1]] if points[-1] == mirrored_points[-1] else [points, mirrored_points]


def _draw_points(canvas: ImageDraw.ImageDraw, points: list[Point], paint: Paint, palette: dict[Paint, Rgb]) -> None:
    if paint in FILLED_PAINTS:
        canvas.polygon(points, palette[paint])
        canvas.line([*points, *points[:2]], palette[Paint.SEAM], LINE_PIXELS, joint="curve")
    elif paint is Paint.BUTTONS:
        for point in points:
            canvas.circle(point, BUTTON_RADIUS_PIXELS, palette[paint], palette[Paint.SEAM], 3)
    elif paint is Paint.STITCH:
        _draw_dashed_line(canvas, points, palette[paint])
    else:
        canvas.line(points, palette[paint], LINE_PIXELS * 2 if paint is Paint.CORD else LINE_PIXELS, joint="curve")


def _draw_dashed_line(canvas: ImageDraw.ImageDraw, points: list[Point], colour: Rgb) -> None:
    pixel_points = [
        _interpolate_point(start, end, step / dist(start, end))
        for start, end in pairwise(points)
        for step in range(round(dist(start, end)))
    ]
    for index in range(0, len(pixel_points), DASH_PIXELS * 2):
        canvas.line(pixel_points[index : index + DASH_PIXELS + 3], colour, LINE_PIXELS - 1)
