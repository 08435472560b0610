import torch

from galbe_training.heat_map import merge_heat_maps

GRID_SIZE = 21


def merge_peaks(*cells: tuple[int, int]) -> torch.Tensor:
    heat_maps = torch.full((1, 6, GRID_SIZE, GRID_SIZE), -8.0)
    for row, column in cells:
        heat_maps[0, 0, row - 1 : row + 2, column - 1 : column + 2] = 4
    return merge_heat_maps(heat_maps)[0]


def test_central_damage_wins_over_an_equal_one() -> None:
    assert divmod(merge_peaks((3, 3), (10, 10)).argmax().item(), GRID_SIZE) == (10, 10)


def test_lone_damage_in_a_corner_keeps_its_strength() -> None:
    torch.testing.assert_close(merge_peaks((3, 3)).max(), merge_peaks((10, 10)).max())
