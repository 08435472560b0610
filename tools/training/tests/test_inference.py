import pytest
import torch

from galbe_training.inference import CLOSE_UP_SIZE, INPUT_SIZE, cut_close_up

GRID_SIZE = 31


def find_close_up_corner(peak_row: int, peak_column: int) -> list[int]:
    """Cuts a close-up from an image whose pixels hold their own coordinates."""
    pixels = torch.stack(torch.meshgrid(torch.arange(INPUT_SIZE), torch.arange(INPUT_SIZE), indexing="ij"), 2)[None]
    heat_maps = torch.zeros(1, 6, GRID_SIZE, GRID_SIZE)
    heat_maps[0, 1, peak_row, peak_column] = 1
    return cut_close_up(pixels, heat_maps)[0, 0, 0].tolist()


def test_close_up_is_centred_on_the_peak() -> None:
    expected = [(cell + 0.5) * INPUT_SIZE / GRID_SIZE - CLOSE_UP_SIZE / 2 for cell in (10, 20)]

    assert find_close_up_corner(10, 20) == pytest.approx(expected, abs=1)


def test_close_up_stays_inside_the_photo() -> None:
    assert find_close_up_corner(0, GRID_SIZE - 1) == [0, INPUT_SIZE - CLOSE_UP_SIZE]
