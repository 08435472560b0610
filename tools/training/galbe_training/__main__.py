"""Fits a linear probe per output on frozen features of the manifest's train split."""

import argparse
from pathlib import Path

import numpy as np
import torch
from PIL import Image
from sklearn.linear_model import LogisticRegression
from torch import nn

from .backbone import Backbone
from .export import export_model
from .manifest import DAMAGE_TYPES, Photo, read_manifest
from .pretrained import load_pretrained_convolutions

INPUT_SIZE = 224
OUTPUT_NAMES = ("vehicle_score", "type_probabilities", "confidence", "severity_probabilities")
# Added to the vehicle logit, because refusing real damage costs more than accepting another subject.
VEHICLE_MARGIN = 1.5


class PooledFeatures(nn.Module):
    def __init__(self, backbone: Backbone) -> None:
        super().__init__()
        self.backbone = backbone

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        images = pixels.permute(0, 3, 1, 2).float() / 127.5 - 1
        return torch.cat([feature_map.mean((2, 3)) for feature_map in self.backbone(images)], dim=1)


class LinearProbe(nn.Module):
    def __init__(self, extractor: PooledFeatures, features: np.ndarray, photos: list[Photo]) -> None:
        super().__init__()
        self.extractor = extractor
        self.vehicle = fit_head(features, [photo.is_vehicle for photo in photos], (False, True))
        self.damage = fit_head(features, [get_damage_label(photo) for photo in photos], (False, True))
        self.damage_type = fit_head(features, [photo.primary_type for photo in photos], DAMAGE_TYPES)
        self.severity = fit_head(features, [photo.severity for photo in photos], (1, 2, 3))

    def forward(self, pixels: torch.Tensor) -> tuple[torch.Tensor, ...]:
        features = self.extractor(pixels)
        type_probabilities = self.damage_type(features).softmax(1)
        confidence = self.damage(features).softmax(1)[:, 1] * type_probabilities.amax(1)
        vehicle_score = self.vehicle(features)[:, 1] + VEHICLE_MARGIN
        return vehicle_score, type_probabilities, confidence, self.severity(features).softmax(1)


def get_damage_label(photo: Photo) -> bool | None:
    if photo.damage_types:
        return True
    return False if photo.is_undamaged or not photo.is_vehicle else None


def fit_head(features: np.ndarray, labels: list[object], classes: tuple[object, ...]) -> nn.Linear:
    """Fits a logistic regression on the rows whose label is not None, with standardisation folded in."""
    indices = [index for index, label in enumerate(labels) if label is not None]
    mean, deviation = features.mean(0), features.std(0) + 1e-2
    regression = LogisticRegression(C=0.003, max_iter=300).fit(
        (features[indices] - mean) / deviation, [classes.index(labels[index]) for index in indices]
    )
    weight, bias = np.zeros((len(classes), features.shape[1])), np.full(len(classes), -20.0)
    if len(classes) == 2:
        weight[1], bias[0], bias[1] = regression.coef_[0], 0, regression.intercept_[0]
    else:
        weight[regression.classes_], bias[regression.classes_] = regression.coef_, regression.intercept_
    head = nn.Linear(features.shape[1], len(classes))
    head.weight.data = torch.tensor(weight / deviation).float()
    head.bias.data = torch.tensor(bias - weight @ (mean / deviation)).float()
    return head


@torch.no_grad()
def extract_features(extractor: PooledFeatures, photos: list[Photo]) -> np.ndarray:
    batches = []
    for start in range(0, len(photos), 16):
        images = [photo.load_image() for photo in photos[start : start + 16]]
        pixels = np.stack([image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BILINEAR) for image in images])
        batches.append(extractor(torch.from_numpy(pixels)).numpy())
    return np.concatenate(batches)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("manifest", type=Path)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--exclude-source", action="append", default=[])
    parser.add_argument("--cache-directory", type=Path, default=Path.home() / ".cache" / "galbe-training")
    arguments = parser.parse_args()

    photos = [
        photo
        for photo in read_manifest(arguments.manifest)
        if photo.split == "train" and photo.source not in arguments.exclude_source
    ]
    extractor = PooledFeatures(Backbone(load_pretrained_convolutions(arguments.cache_directory)))
    probe = LinearProbe(extractor, extract_features(extractor, photos), photos)
    export_model(probe, INPUT_SIZE, OUTPUT_NAMES, arguments.output)


if __name__ == "__main__":
    main()
