from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import pytest
import torch
from factories import create_network, create_photo
from PIL import Image

from galbe_training.calibration import Calibration
from galbe_training.ensemble import Ensemble
from galbe_training.export import ServingModel, build_resize_model, export_model
from galbe_training.inference import INPUT_SIZE, compute_outputs, resize_image

PHOTOS = [
    create_photo(severity=1),
    create_photo(damage_types=("scratch",), primary_type="scratch", severity=2),
    create_photo(is_vehicle=False, damage_types=(), primary_type=None),
]


def create_noise(width: int, height: int, seed: int = 0) -> Image.Image:
    return Image.fromarray(np.random.default_rng(seed).integers(0, 256, (height, width, 3), dtype=np.uint8))


@pytest.fixture(scope="module")
def model() -> ServingModel:
    torch.manual_seed(0)
    network = create_network()
    outputs = compute_outputs(network, (create_noise(64, 64, seed) for seed in range(len(PHOTOS))))
    ensemble = Ensemble(outputs.overview.global_features, PHOTOS)
    return ServingModel(network, ensemble, Calibration(ensemble(outputs), PHOTOS))


@pytest.fixture(scope="module")
def model_path(model: ServingModel, tmp_path_factory: pytest.TempPathFactory) -> Path:
    path = tmp_path_factory.mktemp("export") / "model.onnx"
    export_model(model, path)
    return path


def test_exported_resize_matches_the_training_resize() -> None:
    image = create_noise(800, 600)

    session = onnxruntime.InferenceSession(build_resize_model(ir_version=8).SerializeToString())
    (actual,) = session.run(None, {"pixels": np.asarray(image)[None]})

    np.testing.assert_allclose(actual.astype(int), resize_image(image), atol=1)


def test_exported_model_matches_pytorch(model: ServingModel, model_path: Path) -> None:
    pixels = resize_image(create_noise(INPUT_SIZE, INPUT_SIZE))

    actual_outputs = onnxruntime.InferenceSession(model_path).run(None, {"pixels": pixels.numpy()})

    for actual, expected in zip(actual_outputs, model(pixels), strict=True):
        np.testing.assert_allclose(actual, expected.detach(), atol=1e-3)


def test_both_passes_share_their_weights(model_path: Path) -> None:
    graph = onnx.load(model_path).graph
    weight_names = [node.input[1] for node in graph.node if node.op_type == "Conv"]

    assert len(set(weight_names)) == len(weight_names) / 2
