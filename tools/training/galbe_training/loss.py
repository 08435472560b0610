"""The training objective."""

import torch
from torch.nn import functional

from .network import NetworkOutputs
from .targets import Targets


def compute_losses(outputs: NetworkOutputs, targets: Targets) -> dict[str, torch.Tensor]:
    """Returns the weighted terms of the loss, by name."""
    return {
        "vehicle": 0.5 * compute_binary_loss(outputs.vehicle, targets.vehicle * 0.98 + 0.01),
        "presence": 3 * compute_binary_loss(outputs.presence, targets.presence),
        "type": 0.3 * functional.cross_entropy(outputs.damage_type, targets.type_shares),
        "severity": 2 * compute_binary_loss(outputs.severity, targets.severity),
        "coverage": compute_coverage_loss(outputs.heat_maps, targets.heat_maps),
        "peak": 0.5 * compute_peak_loss(outputs.heat_maps, targets),
    }


def compute_binary_loss(logits: torch.Tensor, labels: torch.Tensor) -> torch.Tensor:
    """Binary cross-entropy in which NaN labels contribute zero."""
    return functional.binary_cross_entropy_with_logits(logits, labels.nan_to_num(), weight=(~labels.isnan()).float())


def compute_coverage_loss(heat_maps: torch.Tensor, labels: torch.Tensor) -> torch.Tensor:
    """Makes each heat map cover its boxes. Small boxes weigh more per cell than large ones."""
    is_positive = labels == 1
    positive_weights = is_positive.float().mean((2, 3), keepdim=True).clamp(min=1e-3).rsqrt()
    weights = torch.where(is_positive, positive_weights, (labels == 0).float())
    return 10 * functional.binary_cross_entropy_with_logits(heat_maps, is_positive.float(), weight=weights)


def compute_peak_loss(heat_maps: torch.Tensor, targets: Targets) -> torch.Tensor:
    """Puts the highest cell in a box of the right type.

    One softmax spans every cell of every type, and a constant logit that stands for no damage.
    """
    no_damage_logit = heat_maps.new_full((len(heat_maps), 1), 3.0)
    log_total = torch.cat([heat_maps.flatten(1), no_damage_logit], dim=1).logsumexp(1, keepdim=True)
    log_type_masses = heat_maps.masked_fill(targets.heat_maps == 0, -1e4).flatten(2).logsumexp(2)
    damage_loss = (targets.type_shares * (log_total - log_type_masses)).sum(1)
    # Boxes rarely cover every damage, so finding any of them earns part of the credit.
    any_damage_loss = log_total[:, 0] - log_type_masses.logsumexp(1)
    has_damage = (targets.presence != 0).any(1)
    return torch.where(has_damage, 0.5 * (damage_loss + any_damage_loss), (log_total - no_damage_logit)[:, 0]).mean()
