"""Averages the weights of several training runs, which gains most of an ensemble's accuracy at one network's cost."""

import torch
from torch.optim.swa_utils import AveragedModel, update_bn

from .manifest import Photo
from .network import DamageNetwork
from .sampling import BatchSampler

BATCH_COUNT = 40
BATCH_SIZE = 16
VIEW_SIZE = 256


@torch.no_grad()
def average_networks(networks: list[DamageNetwork], photos: list[Photo]) -> DamageNetwork:
    """Returns the mean of `networks`, with batch normalisation statistics measured again on `photos`."""
    average = AveragedModel(networks[0])
    for network in networks:
        average.update_parameters(network)
    sampler = BatchSampler(photos, seed=0)
    update_bn((sampler.draw_batch(BATCH_SIZE, VIEW_SIZE) for _ in range(BATCH_COUNT)), average.module)
    return average.module.eval()
