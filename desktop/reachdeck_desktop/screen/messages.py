"""Converts the host's screen state to wire models."""

from uuid import UUID

import cv2

from reachdeck_desktop.generated.models import (
    ScreenDisplay,
    ScreenImage,
    ScreenLayer,
    ScreenPointerShape,
    ScreenRectangle,
    ScreenWindow,
)
from reachdeck_desktop.screen.backend import Display, PointerShape, Window
from reachdeck_desktop.screen.encoder import EncodedImage
from reachdeck_desktop.screen.geometry import Rect
from reachdeck_desktop.screen.scene import Layer

MAX_LABEL_LENGTH = 256
MAX_DISPLAY_COUNT = 32
COORDINATE_DIGITS = 2


def describe_displays(displays: list[Display]) -> list[ScreenDisplay]:
    return [
        ScreenDisplay(
            id=display.id,
            name=display.name[:MAX_LABEL_LENGTH],
            width=display.pixel_width,
            height=display.pixel_height,
            is_primary=display.is_primary,
        )
        for display in displays[:MAX_DISPLAY_COUNT]
    ]


def describe_image(image: EncodedImage) -> ScreenImage:
    columns, rows = image.patch.columns, image.patch.rows
    return ScreenImage(
        id=image.id,
        x=round(image.x, COORDINATE_DIGITS),
        y=round(image.y, COORDINATE_DIGITS),
        width=round(columns.end - columns.start, COORDINATE_DIGITS),
        height=round(rows.end - rows.start, COORDINATE_DIGITS),
        pixel_width=columns.pixel_count,
        pixel_height=rows.pixel_count,
        byte_length=len(image.data),
    )


def describe_layer(layer: Layer, display: Rect) -> ScreenLayer:
    clip = layer.clip
    return ScreenLayer(
        id=layer.id,
        clip=None
        if clip == display
        else ScreenRectangle(x=clip.left, y=clip.top, width=clip.width, height=clip.height),
        offset_x=layer.offset_x,
        offset_y=layer.offset_y,
        image_ids=[item.image_id for item in layer.placements],
    )


def describe_pointer_shape(stream_id: UUID, shape: PointerShape) -> ScreenPointerShape:
    return ScreenPointerShape(
        stream_id=stream_id,
        width=shape.pixels.shape[1],
        height=shape.pixels.shape[0],
        hotspot_x=shape.hotspot_x,
        hotspot_y=shape.hotspot_y,
        data=cv2.imencode(".png", shape.pixels)[1].tobytes(),
    )


def describe_window(window: Window, displays: list[Display]) -> ScreenWindow:
    """Locate `window` on the display that holds most of it."""

    def get_window_rect(display: Display) -> Rect:
        bounds = window.bounds
        left, top = display.convert_to_pixels(bounds.x, bounds.y)
        right, bottom = display.convert_to_pixels(bounds.x + bounds.width, bounds.y + bounds.height)
        return Rect(round(left), round(top), round(right), round(bottom))

    def get_shown_fraction(display: Display) -> float:
        rect = get_window_rect(display)
        shown = rect.intersect(Rect(0, 0, display.pixel_width, display.pixel_height))
        return shown.area / max(rect.area, 1)

    display = max(displays, key=get_shown_fraction)
    rect = get_window_rect(display)
    return ScreenWindow(
        id=window.id,
        title=window.title[:MAX_LABEL_LENGTH],
        application=window.application[:MAX_LABEL_LENGTH],
        display_id=display.id,
        bounds=ScreenRectangle(
            x=rect.left, y=rect.top, width=max(rect.width, 1), height=max(rect.height, 1)
        ),
        is_minimized=window.is_minimized,
    )
