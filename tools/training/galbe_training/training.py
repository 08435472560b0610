"""Fine-tunes the network on augmented views."""

import logging

import torch

from .backbone import Backbone
from .loss import compute_losses
from .manifest import Photo
from .network import DamageNetwork
from .pretrained import ConvolutionWeights
from .sampling import BatchSampler

BATCH_SIZE = 16
FIRST_TRAINED_BLOCK = 4
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.4
# Most steps use small views, which are cheaper. The last ones bring the network close to its serving size.
VIEW_SIZE = 224
FINAL_VIEW_SIZE = 320
FINAL_VIEW_FRACTION = 0.1

logger = logging.getLogger(__name__)


def train_network(
    photos: list[Photo], convolutions: list[ConvolutionWeights], step_count: int, seed: int, *, allows_transpose: bool
) -> DamageNetwork:
    """`seed` varies the views only. Every run starts from the same weights, so that runs can be averaged."""
    torch.manual_seed(0)
    sampler = BatchSampler(photos, seed, allows_transpose=allows_transpose)
    network = DamageNetwork(Backbone(convolutions)).to(memory_format=torch.channels_last)
    sample_pixels, _ = sampler.draw_batch(4 * BATCH_SIZE, VIEW_SIZE)
    network.backbone.unfreeze(FIRST_TRAINED_BLOCK, sample_pixels)
    optimizer = create_optimizer(network)

    for step in range(step_count):
        remaining_fraction = 1 - step / step_count
        for group in optimizer.param_groups:
            group["lr"] = group["peak_lr"] * min((step + 1) / WARMUP_STEP_COUNT, 1, remaining_fraction / DECAY_FRACTION)
        view_size = FINAL_VIEW_SIZE if remaining_fraction <= FINAL_VIEW_FRACTION else VIEW_SIZE
        pixels, targets = sampler.draw_batch(BATCH_SIZE, view_size)

        loss = sum(compute_losses(network(pixels), targets).values())
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 5)
        optimizer.step()
        optimizer.zero_grad()
        if step % 100 == 0:
            logger.info("run %d, step %d of %d: loss %.2f", seed, step, step_count, loss.item())
    return network.eval()


def create_optimizer(network: DamageNetwork) -> torch.optim.Optimizer:
    backbone = [parameter for parameter in network.backbone.parameters() if parameter.requires_grad]
    heads = [parameter for name, parameter in network.named_parameters() if not name.startswith("backbone.")]
    groups = [
        {"params": heads, "peak_lr": 1.5e-3, "weight_decay": 0.05},
        {"params": [parameter for parameter in backbone if parameter.dim() == 4], "peak_lr": 4e-3},
        {"params": [parameter for parameter in backbone if parameter.dim() == 1], "peak_lr": 8e-4},
    ]
    return torch.optim.AdamW(groups, weight_decay=0, fused=True)
