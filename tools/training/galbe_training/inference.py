"""Runs a trained network on photos at the size that the server uses."""

from collections.abc import Iterable
from itertools import islice

import numpy as np
import torch
from PIL import Image

from .network import DamageNetwork, NetworkOutputs

INPUT_SIZE = 352
BATCH_SIZE = 8


@torch.no_grad()
def run_network(network: DamageNetwork, images: Iterable[Image.Image]) -> NetworkOutputs:
    resized_images = (image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BILINEAR) for image in images)
    outputs = []
    while batch := list(islice(resized_images, BATCH_SIZE)):
        outputs.append(network(torch.from_numpy(np.stack(batch))))
    return NetworkOutputs(*map(torch.cat, zip(*outputs, strict=True)))
