"""Fine-tunes the network on augmented views."""

import logging
import random

import numpy as np
import torch

from .augmentation import create_view
from .backbone import Backbone
from .loss import compute_losses
from .manifest import Photo
from .network import DamageNetwork
from .pretrained import ConvolutionWeights
from .sampling import compute_sampling_weights
from .targets import Targets, build_targets

BATCH_SIZE = 16
FIRST_TRAINED_BLOCK = 4
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.4
# Most steps use small views, which are cheaper. The last ones adapt the network to its serving size.
VIEW_SIZE = 256
FINAL_VIEW_SIZE = 352
FINAL_VIEW_FRACTION = 0.1

logger = logging.getLogger(__name__)


class Trainer:
    """Holds the state of one seeded training run."""

    def __init__(self, photos: list[Photo], convolutions: list[ConvolutionWeights]) -> None:
        torch.manual_seed(0)
        self.generator = random.Random(0)
        self.photos = photos
        self.sampling_weights = compute_sampling_weights(photos)
        self.network = DamageNetwork(Backbone(convolutions)).to(memory_format=torch.channels_last)
        sample_pixels, _ = self._draw_batch(4 * BATCH_SIZE, VIEW_SIZE)
        self.network.backbone.unfreeze(FIRST_TRAINED_BLOCK, sample_pixels)
        self.optimizer = create_optimizer(self.network)

    def run_step(self, step: int, step_count: int) -> dict[str, float]:
        """Updates the network on one batch and returns the terms of its loss."""
        remaining_fraction = 1 - step / step_count
        for group in self.optimizer.param_groups:
            group["lr"] = group["peak_lr"] * min((step + 1) / WARMUP_STEP_COUNT, 1, remaining_fraction / DECAY_FRACTION)
        view_size = FINAL_VIEW_SIZE if remaining_fraction <= FINAL_VIEW_FRACTION else VIEW_SIZE
        pixels, targets = self._draw_batch(BATCH_SIZE, view_size)

        losses = compute_losses(self.network(pixels), targets)
        self.optimizer.zero_grad()
        sum(losses.values()).backward()
        torch.nn.utils.clip_grad_norm_(self.network.parameters(), 5)
        self.optimizer.step()
        return {name: loss.item() for name, loss in losses.items()}

    def _draw_batch(self, batch_size: int, view_size: int) -> tuple[torch.Tensor, Targets]:
        photos = self.generator.choices(self.photos, self.sampling_weights, k=batch_size)
        views = [create_view(photo, view_size, self.generator) for photo in photos]
        pixels = torch.from_numpy(np.stack([view.image for view in views]))
        return pixels, Targets(*map(torch.stack, zip(*map(build_targets, views), strict=True)))


def create_optimizer(network: DamageNetwork) -> torch.optim.Optimizer:
    backbone = [parameter for parameter in network.backbone.parameters() if parameter.requires_grad]
    heads = [parameter for name, parameter in network.named_parameters() if not name.startswith("backbone.")]
    groups = [
        {"params": heads, "peak_lr": 1.5e-3, "weight_decay": 0.05},
        {"params": [parameter for parameter in backbone if parameter.dim() == 4], "peak_lr": 4e-3},
        {"params": [parameter for parameter in backbone if parameter.dim() == 1], "peak_lr": 8e-4},
    ]
    return torch.optim.AdamW(groups, weight_decay=0, fused=True)


def train_network(photos: list[Photo], convolutions: list[ConvolutionWeights], step_count: int) -> DamageNetwork:
    trainer = Trainer(photos, convolutions)
    for step in range(step_count):
        losses = trainer.run_step(step, step_count)
        if step % 50 == 0:
            terms = ", ".join(f"{name} {value:.3f}" for name, value in losses.items())
            logger.info("step %d of %d: %s", step, step_count, terms)
    return trainer.network.eval()
