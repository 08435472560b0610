"""Renders a dent on a photographed panel, since nearly every close-up in the sources shows a scratch.

A dent is a depth map. Its slope displaces what the paint reflects, lights one side and shades the other.
"""

import math
import random

import numpy as np
from PIL import Image
from scipy import ndimage, special

from .manifest import Box

# The panel is located on a coarse grid, and its clearance is measured in cells of that grid.
GRID_SIZE = 32
MINIMUM_CLEARANCE = 3
MAXIMUM_PAINT_DISTANCE = 45
MAXIMUM_RADIUS = 0.33
MINIMUM_LABELLED_DEPTH = 0.03
HIGHLIGHT_PROBABILITY = 0.6
HIGHLIGHT_LEVEL = 235


def add_dent(image: Image.Image, panel_box: Box, generator: random.Random) -> tuple[Image.Image, Box] | None:
    """Dents the panel that `panel_box` lies on, in a square image. Returns None if the panel is too small."""
    clearance = measure_clearance(image, panel_box)
    if clearance.max() < MINIMUM_CLEARANCE:
        return None
    row, column = generator.choice(np.argwhere(clearance >= max(MINIMUM_CLEARANCE, 0.6 * clearance.max())))
    radius = min(1.2 * clearance[row, column] / GRID_SIZE, MAXIMUM_RADIUS) * generator.uniform(0.5, 1)
    centre = ((column + 0.5) / GRID_SIZE, (row + 0.5) / GRID_SIZE)
    depth = create_depth_map(image.width, centre, radius, generator)

    rows, columns = np.nonzero(depth > MINIMUM_LABELLED_DEPTH)
    corners = (columns.min(), rows.min(), columns.max(), rows.max())
    box = Box("dent", *(float(corner / image.width) for corner in corners))
    return render_dent(image, depth, radius, generator), box


def measure_clearance(image: Image.Image, panel_box: Box) -> np.ndarray:
    """Returns each cell's distance to the edge of the panel: the connected cells of the colour in `panel_box`."""
    colours = np.asarray(image.resize((GRID_SIZE, GRID_SIZE), Image.Resampling.BOX), dtype=np.float32)
    box_cells = (
        slice(int(panel_box.y0 * GRID_SIZE), int(panel_box.y1 * GRID_SIZE) + 1),
        slice(int(panel_box.x0 * GRID_SIZE), int(panel_box.x1 * GRID_SIZE) + 1),
    )
    paint_colour = np.median(colours[box_cells], axis=(0, 1))
    is_paint = np.linalg.norm(colours - paint_colour, axis=2) < MAXIMUM_PAINT_DISTANCE
    components, _ = ndimage.label(is_paint)
    is_panel = ndimage.binary_closing(is_paint & np.isin(components, components[box_cells]))
    return ndimage.distance_transform_edt(is_panel)


def create_depth_map(size: int, centre: tuple[float, float], radius: float, generator: random.Random) -> np.ndarray:
    """Returns an irregular oval hollow, sometimes with a crease. `centre` and `radius` are fractions of `size`."""
    y, x = (np.indices((size, size), dtype=np.float32) + 0.5) / size
    x, y = (x - centre[0]) / radius, (y - centre[1]) / radius
    angle, elongation = generator.uniform(0, math.pi), generator.uniform(1, 2.2)
    irregularity, noise_size = generator.uniform(0.05, 0.22), max(4, round(1.3 / radius))
    major_noise, minor_noise = (irregularity * create_smooth_noise(noise_size, size, generator) for _ in range(2))
    major = x * math.cos(angle) + y * math.sin(angle) + major_noise
    minor = (y * math.cos(angle) - x * math.sin(angle)) * elongation + minor_noise

    crease_length = generator.uniform(0, 0.5) if generator.random() < 0.6 else 0
    beyond_crease = np.maximum(np.abs(major) - crease_length, 0) / (1 - crease_length)
    rounding = generator.uniform(0.04, 0.35)
    distance = np.sqrt(beyond_crease**2 + minor**2 + rounding**2)
    return np.clip(1 - distance / 1.15, 0, 1) ** 2


def create_smooth_noise(noise_size: int, size: int, generator: random.Random) -> np.ndarray:
    noise = np.random.default_rng(generator.getrandbits(32)).standard_normal((noise_size, noise_size), np.float32)
    return np.asarray(Image.fromarray(noise).resize((size, size), Image.Resampling.BICUBIC))


def render_dent(image: Image.Image, depth: np.ndarray, radius: float, generator: random.Random) -> Image.Image:
    slope = np.stack(np.gradient(depth))
    slope /= np.hypot(*slope).max()
    coordinates = np.indices(depth.shape) + slope * radius * image.width * generator.uniform(0.2, 0.9)
    channels = np.asarray(image, dtype=np.float32).transpose(2, 0, 1)
    pixels = np.stack([ndimage.map_coordinates(channel, coordinates, order=1, mode="nearest") for channel in channels])

    light_angle = generator.gauss(math.pi / 2, 0.8)
    illumination = slope[0] * math.sin(light_angle) + slope[1] * math.cos(light_angle)
    pixels *= np.exp(generator.uniform(0.15, 0.55) * np.tanh(illumination * generator.uniform(1, 3)))
    if generator.random() < HIGHLIGHT_PROBABILITY:
        highlight = special.expit((illumination - generator.uniform(0.3, 0.7)) * generator.uniform(12, 40))
        pixels += generator.uniform(0.15, 0.6) * highlight * (depth > 0) * (HIGHLIGHT_LEVEL - pixels)
    return Image.fromarray(pixels.transpose(1, 2, 0).clip(0, 255).astype(np.uint8))
