"""Builds the heat map from which the server derives the damaged region."""

import torch
from torch.nn import functional

# The logit that a cell loses per squared distance from the centre, in photo sides.
OFF_CENTRE_PENALTY = 8


def merge_heat_maps(heat_maps: torch.Tensor) -> torch.Tensor:
    """Maps the logits of each type to those of any damage. Its peak favours the centre, where people aim."""
    # A light blur moves the peak away from the edge of a damage.
    blurred = functional.avg_pool2d(heat_maps, 3, stride=1, padding=1, count_include_pad=False)
    merged = ((heat_maps + blurred) / 2).logsumexp(1)

    grid_size = merged.shape[-1]
    offsets = (torch.arange(grid_size) + 0.5) / grid_size - 0.5
    weighted = merged - OFF_CENTRE_PENALTY * (offsets[:, None] ** 2 + offsets**2)
    # The peak keeps its height, which decides whether anything is marked.
    return weighted - weighted.amax((1, 2), keepdim=True) + merged.amax((1, 2), keepdim=True)
